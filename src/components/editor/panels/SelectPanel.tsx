import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_STRENGTH, MIN_STRENGTH } from '../../../config/limits';
import { spacing } from '../../../config/theme';
import { deleteEffect, setAppearance } from '../../../domain/effectEdits';
import { useEditorActions } from '../../../hooks/editor/useEditorActions';
import { useEffectLabel } from '../../../hooks/editor/useEffectLabel';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { selectSelectedEffect } from '../../../store/selectors';
import type { Effect } from '../../../types/effect';
import { AppText } from '../../common/AppText';
import { IconButton } from '../../common/IconButton';
import { LabeledSlider } from '../../common/LabeledSlider';
import { StyleControl } from '../../common/StyleControl';
import { PanelPrompt } from './PanelPrompt';

interface EffectControlsProps {
  effect: Effect;
}

export function SelectPanel() {
  const { t } = useTranslation('editor');
  const effect = useAppSelector(selectSelectedEffect);
  return effect ? (
    <EffectControls key={effect.id} effect={effect} />
  ) : (
    <PanelPrompt title={t('select.emptyTitle')} body={t('select.emptyBody')} />
  );
}

function EffectControls({ effect }: EffectControlsProps) {
  const { t } = useTranslation(['editor', 'common']);
  const { haptics } = useServices();
  const getLabel = useEffectLabel();
  const { previewEdit, discardPreview, applyEdit } = useEditorActions();
  const [draftStrength, setDraftStrength] = useState<number>();
  // A gesture whose view goes away never reports its end.
  useEffect(() => discardPreview, [discardPreview]);

  function previewStrength(strength: number) {
    setDraftStrength(strength);
    previewEdit(effectSet => setAppearance(effectSet, effect.id, { strength }));
  }

  function commitStrength(strength: number) {
    setDraftStrength(undefined);
    if (strength === effect.strength) {
      discardPreview();
    } else {
      applyEdit(effectSet => setAppearance(effectSet, effect.id, { strength }));
    }
  }

  function handleDelete() {
    haptics.playImpact('light');
    applyEdit(effectSet => deleteEffect(effectSet, effect.id));
  }

  const adjustmentNote = effect.automaticAdjustment && t(`select.${effect.automaticAdjustment}`);
  return (
    <>
      <View style={styles.styleRow}>
        <StyleControl
          value={effect.style}
          onChange={style => applyEdit(effectSet => setAppearance(effectSet, effect.id, { style }))}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('select.delete', { label: getLabel(effect) })}
          appearance="danger"
          onPress={handleDelete}
        />
      </View>
      <View style={styles.details}>
        {effect.style === 'solid' ? (
          <AppText variant="label" tone={adjustmentNote ? 'warning' : 'muted'} isCompact>
            {adjustmentNote ?? t('solidHint')}
          </AppText>
        ) : (
          <LabeledSlider
            label={t('common:strength')}
            value={draftStrength ?? effect.strength}
            min={MIN_STRENGTH}
            max={MAX_STRENGTH}
            onChange={previewStrength}
            onCommit={commitStrength}
          />
        )}
        {effect.style !== 'solid' && adjustmentNote !== null && (
          <AppText variant="caption" tone="warning" isCompact numberOfLines={1} style={styles.note}>
            {adjustmentNote}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  styleRow: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  details: { flex: 1, justifyContent: 'center' },
  // Out of the flow, so that the slider stays in place when the note goes.
  note: { position: 'absolute', bottom: 0, left: 0, right: 0, pointerEvents: 'none' },
});
