import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion, opacities } from '../../config/theme';

interface PressableScaleProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. Its role is `button` unless another is passed. */
export function PressableScale({ style, disabled, ...pressableProps }: PressableScaleProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  scaled: { transform: [{ scale: motion.pressedScale }] },
  disabled: { opacity: opacities.disabled },
});
