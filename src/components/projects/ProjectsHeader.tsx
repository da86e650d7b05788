import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { displayName } from '../../../app.json';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Logo } from './Logo';

interface ProjectsHeaderProps {
  onOpenSettings(): void;
}

export function ProjectsHeader({ onOpenSettings }: ProjectsHeaderProps) {
  const { t } = useTranslation('projects');
  return (
    <View style={styles.header}>
      <View style={styles.brand}>
        <View style={styles.name}>
          <Logo size={sizes.logoSmall} />
          <AppText role="heading" variant="display" isCompact>
            {displayName}
          </AppText>
        </View>
        <View style={styles.badge}>
          <Icon name="shield-check" size="xs" color={colors.success} />
          <AppText variant="label" tone="success" isCompact style={styles.badgeText}>
            {t('offlineBadge')}
          </AppText>
        </View>
      </View>
      <IconButton icon="cog-outline" label={t('settings')} onPress={onOpenSettings} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg - spacing.xxs,
  },
  brand: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.card,
    backgroundColor: colors.successTint,
  },
  badgeText: { flexShrink: 1 },
});
