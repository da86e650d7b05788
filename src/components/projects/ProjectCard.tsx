import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { usePressedStyle } from '../../hooks/usePressedStyle';
import { useServices } from '../../hooks/useServices';
import type { ProjectSummary } from '../../types/project';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface ProjectCardProps {
  summary: ProjectSummary;
  onOpen(summary: ProjectSummary): void;
  onDelete(summary: ProjectSummary): void;
}

export const ProjectCard = memo(function ProjectCard({
  summary,
  onOpen,
  onDelete,
}: ProjectCardProps) {
  const { t } = useTranslation(['projects', 'common']);
  const { formatDate, formatDuration } = useFormatters();
  const { fileSystem } = useServices();
  const pressedStyle = usePressedStyle();
  const [failedThumbnailUri, setFailedThumbnailUri] = useState<string>();
  const { mediaType, durationMs, thumbnailUri, isReadable } = summary;

  const mediaTypeName = t(`common:mediaTypes.${mediaType}`);
  const duration = durationMs === null ? undefined : formatDuration(durationMs);
  const date = formatDate(summary.updatedAt);
  const description = isReadable ? [mediaTypeName, duration] : [t('card.unreadable')];

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={[...description, date].filter(Boolean).join(', ')}
      accessibilityHint={t('card.hint')}
      accessibilityActions={[{ name: 'delete', label: t('common:delete') }]}
      onAccessibilityAction={() => onDelete(summary)}
      onPress={() => onOpen(summary)}
      onLongPress={() => onDelete(summary)}
      style={({ pressed }) => [styles.card, pressed && pressedStyle]}
    >
      {isReadable ? (
        <View style={styles.picture}>
          {thumbnailUri === null || thumbnailUri === failedThumbnailUri ? (
            <Icon name="image-outline" size="xl" color={colors.textMuted} />
          ) : (
            <Image
              source={{ uri: fileSystem.getUri(thumbnailUri) }}
              onError={() => setFailedThumbnailUri(thumbnailUri)}
              style={StyleSheet.absoluteFill}
            />
          )}
          <View style={styles.badge}>
            <Icon name={mediaType === 'video' ? 'play' : 'image-outline'} size="xs" />
            <AppText variant="captionStrong" isCompact isNumeric>
              {duration ?? mediaTypeName}
            </AppText>
          </View>
        </View>
      ) : (
        <View style={styles.picture}>
          <Icon name="file-alert-outline" size="xl" color={colors.warning} />
          <AppText variant="label" tone="secondary" isCentered isCompact style={styles.warning}>
            {t('card.unreadable')}
          </AppText>
        </View>
      )}
      <AppText variant="label" tone="secondary" numberOfLines={1} isCompact style={styles.date}>
        {date}
      </AppText>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.bar, overflow: 'hidden' },
  picture: {
    aspectRatio: sizes.cardAspectRatio,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
  },
  warning: { padding: spacing.sm },
  badge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.xxs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: radii.badge,
    backgroundColor: colors.overlay,
  },
  date: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
