import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../config/theme';
import { dismissMoment, isSameMoment } from '../../../domain/reviewMarkers';
import { useEditorActions } from '../../../hooks/editor/useEditorActions';
import { useViewState } from '../../../hooks/editor/useEditorSession';
import { useEffectLabel } from '../../../hooks/editor/useEffectLabel';
import { useReviewMoments } from '../../../hooks/editor/useReviewMoments';
import type { Effect } from '../../../types/effect';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { TextButton } from '../../common/TextButton';

interface ReviewBannerProps {
  /** The selected effect. */
  effect: Effect;
}

/** Says why tracking was unsure at the open moment. */
export function ReviewBanner({ effect }: ReviewBannerProps) {
  const { t } = useTranslation('editor');
  const getLabel = useEffectLabel();
  const { applyEdit, openAdjacentMoment } = useEditorActions();
  const openMoment = useViewState(view => view.reviewMoment);
  const moment = useReviewMoments().find(other => openMoment && isSameMoment(other, openMoment));
  if (!moment) {
    return null;
  }

  const handleDismiss = () => {
    applyEdit(effectSet => dismissMoment(effectSet, moment));
    openAdjacentMoment(1);
  };

  return (
    <View style={styles.banner}>
      <Icon name="alert" color={colors.warning} />
      <AppText role="alert" variant="label" isCompact style={styles.message}>
        {t(effect.enabled ? `review.reasons.${moment.reason}` : 'review.visibleFace', {
          label: getLabel(effect),
        })}
      </AppText>
      <TextButton label={t('review.dismiss')} onPress={handleDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.group,
    backgroundColor: colors.raised,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  message: { flex: 1, paddingVertical: spacing.xs },
});
