import { StyleSheet, View } from 'react-native';
import { editorSizes } from '../../../config/editorTheme';
import { borderWidths, colors, radii } from '../../../config/theme';
import { Icon } from '../../common/Icon';

interface VisibilityBadgeProps {
  isFaceVisible: boolean;
  /** Points from the bottom-right corner of the parent. */
  inset: number;
}

export function VisibilityBadge({ isFaceVisible, inset }: VisibilityBadgeProps) {
  const backgroundColor = isFaceVisible ? colors.text : colors.accent;
  return (
    <View style={[styles.badge, { backgroundColor, right: inset, bottom: inset }]}>
      <Icon name={isFaceVisible ? 'eye' : 'eye-off'} size="xs" color={colors.textInverse} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    width: editorSizes.portraitBadge,
    height: editorSizes.portraitBadge,
    borderRadius: radii.pill,
    borderWidth: borderWidths.thin,
    borderColor: colors.screen,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
