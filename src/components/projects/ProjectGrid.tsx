import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../../config/theme';
import type { ProjectSummary } from '../../types/project';
import { ProjectCard } from './ProjectCard';

const COLUMN_COUNT = 2;
const VISIBLE_ROW_COUNT = 4;
/** In screen heights. It bounds the number of decoded thumbnails. */
const WINDOW_SIZE = 7;

interface ProjectGridProps {
  summaries: ProjectSummary[];
  onOpen(summary: ProjectSummary): void;
  onDelete(summary: ProjectSummary): void;
}

export function ProjectGrid({ summaries, onOpen, onDelete }: ProjectGridProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + sizes.pillBar + 2 * spacing.lg;
  return (
    <FlatList
      data={summaries}
      numColumns={COLUMN_COUNT}
      initialNumToRender={VISIBLE_ROW_COUNT}
      maxToRenderPerBatch={VISIBLE_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={[styles.grid, { paddingBottom }]}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <ProjectCard summary={item} onOpen={onOpen} onDelete={onDelete} />
        </View>
      )}
    />
  );
}

export function ProjectGridSkeleton() {
  const { t } = useTranslation('projects');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.grid, styles.skeleton]}
    >
      {Array.from({ length: COLUMN_COUNT * VISIBLE_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          <View style={styles.skeletonCard}>
            <View style={styles.skeletonPicture} />
            <View style={styles.skeletonDate} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.md },
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: spacing.xs },
  skeleton: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
  skeletonCard: { borderRadius: radii.card, backgroundColor: colors.sheet, overflow: 'hidden' },
  skeletonPicture: { aspectRatio: sizes.cardAspectRatio, backgroundColor: colors.fillSubtle },
  skeletonDate: {
    width: '45%',
    height: spacing.md,
    margin: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.fillSubtle,
  },
});
