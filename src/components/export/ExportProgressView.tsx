import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { toJpegDataUri } from '../../rendering/jpeg';
import type { CurrentJob } from '../../store/slices/jobSlice';
import type { Size } from '../../types/geometry';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { SecondaryButton } from '../common/SecondaryButton';
import { TimeRemaining } from '../common/TimeRemaining';
import { ExportLayout } from './ExportLayout';
import { MediaFrame } from './MediaFrame';

interface ExportProgressViewProps {
  job: CurrentJob;
  mediaSize: Size;
  /** A Base64 JPEG of the masked picture. */
  thumbnail: string | undefined;
  canCancel: boolean;
  onCancel(): void;
}

export function ExportProgressView(props: ExportProgressViewProps) {
  const { job, mediaSize, thumbnail, canCancel, onCancel } = props;
  const { t } = useTranslation(['export', 'common']);
  const { formatPercent } = useFormatters();
  return (
    <ExportLayout
      actions={
        <SecondaryButton label={t('common:cancel')} disabled={!canCancel} onPress={onCancel} />
      }
    >
      <MediaFrame mediaSize={mediaSize} maxHeight={sizes.exportPreviewSmall}>
        {thumbnail ? (
          <Image source={{ uri: toJpegDataUri(thumbnail) }} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name="image-outline" size="xl" color={colors.textMuted} />
        )}
      </MediaFrame>
      <View style={styles.progress}>
        <View style={styles.progressLabels}>
          <TimeRemaining job={job} />
          <AppText aria-hidden variant="labelStrong" isNumeric isCompact>
            {formatPercent(job.progress)}
          </AppText>
        </View>
        <ProgressBar label={t('running.title')} progress={job.progress} />
        <AppText variant="label" tone="muted" isCentered>
          {t('running.hint')}
        </AppText>
      </View>
    </ExportLayout>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingTop: spacing.xs },
  progressLabels: { flexDirection: 'row', justifyContent: 'space-between' },
});
