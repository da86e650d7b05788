import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SettingsSection } from './SettingsSection';

const STATEMENTS = [
  { name: 'onDevice', icon: 'shield-check', color: colors.success },
  { name: 'limits', icon: 'eye', color: colors.warning },
] as const;

export function PrivacySection() {
  const { t } = useTranslation('settings');
  return (
    <SettingsSection title={t('privacy.title')}>
      {STATEMENTS.map(({ name, icon, color }) => (
        <View key={name} accessible style={styles.statement}>
          <Icon name={icon} size="lg" color={color} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{t(`privacy.${name}Title`)}</AppText>
            <AppText variant="label" tone="muted">
              {t(`privacy.${name}Body`)}
            </AppText>
          </View>
        </View>
      ))}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  statement: { flexDirection: 'row', padding: spacing.lg, gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
