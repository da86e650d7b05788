import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../config/theme';
import { useEditorActions } from '../../../hooks/editor/useEditorActions';
import { useReviewMoments } from '../../../hooks/editor/useReviewMoments';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectCanEdit } from '../../../store/selectors';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';

/** Steps through the moments at which tracking was unsure. Absent when there are none. */
export function ReviewNavigator() {
  const { t } = useTranslation('editor');
  const { openAdjacentMoment } = useEditorActions();
  const momentCount = useReviewMoments().length;
  const canEdit = useAppSelector(selectCanEdit);
  if (momentCount === 0) {
    return null;
  }

  return (
    <View style={styles.row}>
      <Icon name="alert" size="sm" color={colors.warning} />
      <AppText variant="labelStrong" tone="warning" isCompact style={styles.count}>
        {t('review.count', { count: momentCount })}
      </AppText>
      <IconButton
        icon="chevron-left"
        label={t('review.previous')}
        appearance="plain"
        disabled={!canEdit}
        onPress={() => openAdjacentMoment(-1)}
      />
      <IconButton
        icon="chevron-right"
        label={t('review.next')}
        appearance="plain"
        disabled={!canEdit}
        onPress={() => openAdjacentMoment(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  count: { marginLeft: spacing.xs },
});
