import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { editorSizes } from '../../../config/editorTheme';
import { colors, effectColors, effectTints, radii, spacing } from '../../../config/theme';
import { setEnabled } from '../../../domain/effectEdits';
import { useEditorActions } from '../../../hooks/editor/useEditorActions';
import { useEditorSession } from '../../../hooks/editor/useEditorSession';
import { useEffectLabel } from '../../../hooks/editor/useEffectLabel';
import { useSpanLabel } from '../../../hooks/editor/useSpanLabel';
import type { Effect } from '../../../types/effect';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { PressableScale } from '../../common/PressableScale';
import { ToggleSwitch } from '../../common/ToggleSwitch';
import { EFFECT_ICONS } from '../effectIcons';
import { SpanBar } from './SpanBar';
import { SpanEditor } from './SpanEditor';
import { useSpanDraft } from './useSpanDraft';

interface EffectRowProps {
  effect: Effect;
  isSelected: boolean;
  canEdit: boolean;
}

export const EffectRow = memo(function EffectRow({ effect, isSelected, canEdit }: EffectRowProps) {
  const { t } = useTranslation(['editor', 'common']);
  const { selectEffect, applyEdit } = useEditorActions();
  const isVideo = useEditorSession().project.mediaType === 'video';
  const draft = useSpanDraft(effect);
  const label = useEffectLabel()(effect);
  const getSpanLabel = useSpanLabel();
  const style = t(`common:styles.${effect.style}`);
  const appearance =
    effect.style === 'solid' ? style : t('list.appearance', { style, strength: effect.strength });
  const detail = isVideo ? getSpanLabel(draft.span) : appearance;
  const hasHandles = isVideo && isSelected && canEdit;

  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <PressableScale
        aria-label={`${label}, ${detail}`}
        aria-selected={isSelected}
        onPress={() => selectEffect(effect)}
        style={[styles.summary, !hasHandles && styles.wideSummary]}
      >
        <View style={[styles.icon, { backgroundColor: effectTints[effect.kind] }]}>
          <Icon name={EFFECT_ICONS[effect.kind]} color={effectColors[effect.kind]} />
        </View>
        <View style={isVideo && styles.videoLabels}>
          <AppText
            variant="bodyStrong"
            tone={effect.enabled ? 'primary' : 'muted'}
            isCompact
            numberOfLines={1}
          >
            {label}
          </AppText>
          <AppText variant="caption" tone="muted" isCompact isNumeric numberOfLines={1}>
            {detail}
          </AppText>
        </View>
        {isVideo && !hasHandles && <SpanBar effect={effect} />}
      </PressableScale>
      {hasHandles && <SpanEditor effect={effect} draft={draft} />}
      <View style={styles.toggle}>
        <ToggleSwitch
          label={t('list.toggle', { label })}
          value={effect.enabled}
          disabled={!canEdit}
          onChange={enabled => applyEdit(effectSet => setEnabled(effectSet, effect.id, enabled))}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { height: editorSizes.row, paddingHorizontal: spacing.lg, flexDirection: 'row' },
  selectedRow: { backgroundColor: colors.accentTint },
  summary: { flexDirection: 'row', alignItems: 'center' },
  wideSummary: { flex: 1 },
  icon: {
    width: editorSizes.rowIcon,
    height: editorSizes.rowIcon,
    marginRight: spacing.md,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  videoLabels: { width: editorSizes.rowLabel },
  toggle: { marginLeft: spacing.lg, justifyContent: 'center' },
});
