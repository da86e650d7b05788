import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { version } from '../../package.json';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { EXPORT_MODES } from '../components/export/ExportQuality';
import { NewEffectsSection } from '../components/settings/NewEffectsSection';
import { PrivacySection } from '../components/settings/PrivacySection';
import { SettingsRow } from '../components/settings/SettingsRow';
import { SettingsSection } from '../components/settings/SettingsSection';
import { StorageSection } from '../components/settings/StorageSection';
import { colors, spacing } from '../config/theme';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { selectSettings } from '../store/selectors';
import { updateSettings } from '../store/thunks/appThunks';
import type { RootStackParamList } from '../types/navigation';

type SettingsScreenProps = NativeStackScreenProps<RootStackParamList, 'Settings'>;

export function SettingsScreen({ navigation }: SettingsScreenProps) {
  const { t } = useTranslation(['settings', 'common']);
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const { exportMode } = useAppSelector(selectSettings);

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <NewEffectsSection />
        <SettingsSection title={t('export.title')}>
          {EXPORT_MODES.map(mode => (
            <SettingsRow
              key={mode}
              role="radio"
              aria-checked={mode === exportMode}
              label={t(`common:exportModes.${mode}`)}
              onPress={() => dispatch(updateSettings({ exportMode: mode }))}
            >
              {mode === exportMode && <Icon name="check" color={colors.accent} />}
            </SettingsRow>
          ))}
        </SettingsSection>
        <PrivacySection />
        <StorageSection />
        <SettingsSection title={t('about.title')}>
          <SettingsRow label={t('about.notices')} onPress={() => navigation.navigate('Notices')}>
            <Icon name="chevron-right" color={colors.textMuted} />
          </SettingsRow>
        </SettingsSection>
        <AppText variant="caption" tone="muted" isCentered>
          {t('about.footer', { version })}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg, gap: spacing.xl },
});
