import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { AppText } from '../common/AppText';

/** Not a modal, because iOS cannot present one while the picker is still being dismissed. */
export function ImportProgress() {
  const { t } = useTranslation('projects');
  return (
    <View aria-modal style={styles.backdrop}>
      <View accessible role="alert" aria-live="polite" style={styles.panel}>
        <ActivityIndicator size="large" color={colors.accent} style={styles.indicator} />
        <AppText variant="headline" isCentered>
          {t('importing.title')}
        </AppText>
        <AppText variant="label" tone="muted" isCentered>
          {t('importing.body')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  panel: {
    maxWidth: sizes.dialogMaxWidth,
    padding: spacing.xxl,
    gap: spacing.xs,
    borderRadius: radii.dialog,
    backgroundColor: colors.sheet,
  },
  indicator: { marginBottom: spacing.md },
});
