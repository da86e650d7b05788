import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../config/theme';
import {
  useEditorSession,
  usePlayerState,
  useViewState,
} from '../../../hooks/editor/useEditorSession';
import { AppText } from '../../common/AppText';
import { SecondaryButton } from '../../common/SecondaryButton';

/** What covers or marks the picture: loading, a failure, or the badge of the original. */
export function CanvasStatus() {
  const { t } = useTranslation(['editor', 'common', 'errors']);
  const { player } = useEditorSession();
  const error = usePlayerState(state => state.error);
  const hasFrame = usePlayerState(state => state.frame !== null);
  const isComparing = useViewState(view => view.isComparing);

  if (error) {
    return (
      <View style={[styles.cover, styles.failure]}>
        <AppText role="alert" variant="bodyStrong" isCentered>
          {t('canvas.previewFailed')}
        </AppText>
        <AppText variant="label" tone="muted" isCentered>
          {t(`errors:codes.${error}`)}
        </AppText>
        <SecondaryButton
          size="small"
          label={t('common:retry')}
          onPress={() => void player.seekTo(player.store.getState().positionMs)}
        />
      </View>
    );
  }
  if (!hasFrame) {
    return (
      <ActivityIndicator aria-label={t('opening')} color={colors.accent} style={styles.cover} />
    );
  }
  return (
    isComparing && (
      <View style={styles.badge}>
        <AppText variant="labelStrong" isCompact>
          {t('canvas.original')}
        </AppText>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  failure: { padding: spacing.xxl, gap: spacing.sm, backgroundColor: colors.canvas },
  badge: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
});
