import { StyleSheet, View, type PressableProps } from 'react-native';
import { colors, radii, sizes } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

const APPEARANCES = {
  filled: { backgroundColor: colors.fill, color: colors.text },
  plain: { backgroundColor: colors.transparent, color: colors.text },
  overlay: { backgroundColor: colors.overlay, color: colors.text },
  selected: { backgroundColor: colors.text, color: colors.textInverse },
  danger: { backgroundColor: colors.dangerTint, color: colors.danger },
} as const;

interface IconButtonProps extends Omit<PressableProps, 'style' | 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  appearance?: keyof typeof APPEARANCES;
}

export function IconButton({
  icon,
  label,
  appearance = 'filled',
  ...pressableProps
}: IconButtonProps) {
  const { backgroundColor, color } = APPEARANCES[appearance];
  return (
    <PressableScale aria-label={label} style={styles.target} {...pressableProps}>
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon name={icon} size="lg" color={color} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: sizes.iconButton,
    height: sizes.iconButton,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
