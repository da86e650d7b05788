import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_STRENGTH, MIN_STRENGTH } from '../../config/limits';
import { spacing } from '../../config/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectSettings } from '../../store/selectors';
import { updateSettings } from '../../store/thunks/appThunks';
import type { Settings } from '../../types/settings';
import { LabeledSlider } from '../common/LabeledSlider';
import { PenWidthSlider } from '../common/PenWidthSlider';
import { StyleControl } from '../common/StyleControl';
import { EffectSample } from './EffectSample';
import { SettingsSection } from './SettingsSection';

export function NewEffectsSection() {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  /** The value of the slider being dragged. It is saved on release. */
  const [draft, setDraft] = useState<Partial<Settings>>({});
  const settings = { ...useAppSelector(selectSettings), ...draft };

  function commitChanges(changes: Partial<Settings>) {
    void dispatch(updateSettings(changes));
    setDraft({});
  }

  return (
    <SettingsSection title={t('newEffects.title')} footer={t('newEffects.footer')}>
      <View style={styles.content}>
        <EffectSample settings={settings} />
        <StyleControl
          value={settings.defaultStyle}
          onChange={defaultStyle => commitChanges({ defaultStyle })}
        />
        <View style={styles.sliders}>
          <LabeledSlider
            label={t('common:strength')}
            value={settings.defaultStrength}
            min={MIN_STRENGTH}
            max={MAX_STRENGTH}
            disabled={settings.defaultStyle === 'solid'}
            onChange={defaultStrength => setDraft({ defaultStrength })}
            onCommit={defaultStrength => commitChanges({ defaultStrength })}
          />
          <PenWidthSlider
            widthNorm={settings.defaultWidthNorm}
            onChange={defaultWidthNorm => setDraft({ defaultWidthNorm })}
            onCommit={defaultWidthNorm => commitChanges({ defaultWidthNorm })}
          />
        </View>
      </View>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md, paddingBottom: spacing.xs, gap: spacing.sm },
  sliders: { paddingHorizontal: spacing.xs, marginTop: -spacing.xs },
});
