import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectJob } from '../../../store/selectors';
import { cancelJob } from '../../../store/thunks/jobThunks';
import { AppText } from '../../common/AppText';
import { ProgressBar } from '../../common/ProgressBar';
import { SecondaryButton } from '../../common/SecondaryButton';
import { TimeRemaining } from '../../common/TimeRemaining';

/** The progress of an analysis. A toast reports its failure, and the Export sheet shows exports. */
export function JobPanel() {
  const { t } = useTranslation(['editor', 'common']);
  const dispatch = useAppDispatch();
  const { formatPercent } = useFormatters();
  const job = useAppSelector(selectJob);
  if (!job || job.type === 'export') {
    return null;
  }

  const title = t(`job.running.${job.type}`);
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" isCompact>
            {title}
          </AppText>
          <AppText variant="label" isNumeric isCompact>
            {formatPercent(job.progress)}
          </AppText>
        </View>
        <ProgressBar label={title} progress={job.progress} />
        <TimeRemaining job={job} />
      </View>
      <SecondaryButton
        size="small"
        label={t('common:cancel')}
        onPress={() => void dispatch(cancelJob())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  progress: { flex: 1, gap: spacing.sm },
  titleRow: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'center' },
});
