import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import { isTrackableBox } from '../../../domain/boxDrag';
import { addFixedBox } from '../../../domain/effectCreation';
import { getDefaultAppearance } from '../../../domain/effectRules';
import { useEditorActions } from '../../../hooks/editor/useEditorActions';
import { useEditorSession, useViewState } from '../../../hooks/editor/useEditorSession';
import { useAppStore } from '../../../hooks/useAppStore';
import { selectEffectSet, selectSettings } from '../../../store/selectors';
import { startJob } from '../../../store/thunks/jobThunks';
import { AppText } from '../../common/AppText';
import { PrimaryButton } from '../../common/PrimaryButton';
import { SecondaryButton } from '../../common/SecondaryButton';
import { PanelPrompt } from './PanelPrompt';

export function TargetPanel() {
  const { t } = useTranslation('editor');
  const store = useAppStore();
  const { project, player } = useEditorSession();
  const { getDisplayedMs, applyEdit, selectEffect } = useEditorActions();
  const box = useViewState(view => view.targetBox);

  if (!box) {
    return (
      <PanelPrompt title={t('target.drawTitle')} body={t('target.drawBody')}>
        <PrimaryButton size="small" label={t('target.track')} disabled onPress={() => undefined} />
      </PanelPrompt>
    );
  }

  const handleTrack = () => {
    player.pause();
    const timestampMs = getDisplayedMs();
    void store.dispatch(startJob({ type: 'target', box, timestampMs, direction: 'forward' }));
  };

  const handleKeepStill = () => {
    const appearance = getDefaultAppearance(selectSettings(store.getState()));
    const context = { project, appearance };
    const { effects: previousEffects } = selectEffectSet(store.getState());
    applyEdit(effectSet => addFixedBox(effectSet, 'target', box, getDisplayedMs(), context));
    const { effects } = selectEffectSet(store.getState());
    if (effects.length > previousEffects.length) {
      selectEffect(effects[effects.length - 1]);
    }
  };

  const isTrackable = isTrackableBox(box);
  return (
    <View style={styles.panel}>
      <AppText variant="label" tone={isTrackable ? 'muted' : 'warning'} isCentered isCompact>
        {isTrackable ? t('target.readyBody') : t('target.tooSmall')}
      </AppText>
      <View style={styles.buttons}>
        <SecondaryButton
          size="small"
          icon="pin-outline"
          label={t('target.keepStill')}
          style={styles.button}
          onPress={handleKeepStill}
        />
        <PrimaryButton
          size="small"
          icon="crosshairs"
          label={t('target.track')}
          disabled={!isTrackable}
          style={styles.button}
          onPress={handleTrack}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, justifyContent: 'space-between', paddingVertical: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
