import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { editorSizes } from '../../../config/editorTheme';
import { borderWidths, colors, radii, spacing } from '../../../config/theme';
import { setEnabled } from '../../../domain/effectEdits';
import { isActiveAt } from '../../../domain/effectRules';
import { useEditorActions } from '../../../hooks/editor/useEditorActions';
import { useEditorSession } from '../../../hooks/editor/useEditorSession';
import { useEffectLabel } from '../../../hooks/editor/useEffectLabel';
import { useServices } from '../../../hooks/useServices';
import type { Effect } from '../../../types/effect';
import { AppText } from '../../common/AppText';
import { PressableScale } from '../../common/PressableScale';
import { FacePortrait } from './FacePortrait';
import { VisibilityBadge } from './VisibilityBadge';

interface FaceToggleProps {
  effect: Effect;
}

/** A round portrait that covers or uncovers one person. */
export const FaceToggle = memo(function FaceToggle({ effect }: FaceToggleProps) {
  const { t } = useTranslation('editor');
  const { haptics } = useServices();
  const { player } = useEditorSession();
  const { applyEdit, getDisplayedMs } = useEditorActions();
  const label = useEffectLabel()(effect);

  function handlePress() {
    haptics.playImpact('light');
    applyEdit(effectSet => setEnabled(effectSet, effect.id, !effect.enabled));
    // The canvas shows who was just uncovered.
    if (!isActiveAt(effect, getDisplayedMs())) {
      void player.seekTo((effect.startMs + effect.endMs) / 2);
    }
  }

  return (
    <PressableScale
      role="checkbox"
      aria-label={t('faces.isCovered', { label })}
      aria-checked={effect.enabled}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.ring, effect.enabled && styles.coveredRing]}>
        <FacePortrait effect={effect} borderRadius={radii.pill} />
        <VisibilityBadge isFaceVisible={!effect.enabled} inset={-spacing.xs} />
      </View>
      <AppText
        variant="caption"
        tone={effect.enabled ? 'primary' : 'muted'}
        isCompact
        numberOfLines={1}
      >
        {label}
      </AppText>
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  target: { marginRight: spacing.sm, alignItems: 'center', gap: spacing.xs },
  ring: {
    width: editorSizes.portrait,
    height: editorSizes.portrait,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: borderWidths.regular,
    borderColor: colors.handle,
  },
  coveredRing: { borderColor: colors.accent },
});
