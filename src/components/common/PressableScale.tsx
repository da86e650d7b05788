import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacities } from '../../config/theme';
import { usePressedStyle } from '../../hooks/usePressedStyle';

interface PressableScaleProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. Its role is `button` unless another is passed. */
export function PressableScale({ style, disabled, ...pressableProps }: PressableScaleProps) {
  const pressedStyle = usePressedStyle();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: opacities.disabled },
});
