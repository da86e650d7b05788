import { Image, StyleSheet, View } from 'react-native';
import { colors, effectColors } from '../../../config/theme';
import { usePortrait } from '../../../hooks/editor/usePortrait';
import type { Effect } from '../../../types/effect';
import { Icon } from '../../common/Icon';
import { EFFECT_ICONS } from '../effectIcons';

interface FacePortraitProps {
  effect: Effect;
  borderRadius: number;
}

/** The unmasked face, filling its parent. */
export function FacePortrait({ effect, borderRadius }: FacePortraitProps) {
  const uri = usePortrait(effect);
  return (
    <View aria-hidden style={[styles.frame, { borderRadius }]}>
      {uri ? (
        <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={EFFECT_ICONS.face} color={effectColors.face} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.raised,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
