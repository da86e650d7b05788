import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { FREE_SPACE_FACTOR } from '../../domain/exportParameters';
import { useExportEstimates } from '../../hooks/useExportEstimates';
import { useFormatters } from '../../hooks/useFormatters';
import type { ExportOptions } from '../../services/interfaces';
import type { EffectSet } from '../../types/effect';
import type { ErrorCode } from '../../types/errors';
import type { Project } from '../../types/project';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Note } from '../common/Note';
import { PrimaryButton } from '../common/PrimaryButton';
import { ToggleSwitch } from '../common/ToggleSwitch';
import { CoverageNotes } from './CoverageNotes';
import { ExportLayout } from './ExportLayout';
import { ExportQuality } from './ExportQuality';

interface ExportOptionsViewProps {
  project: Project;
  effectSet: EffectSet;
  options: ExportOptions;
  /** Why the last attempt failed. */
  jobError: ErrorCode | null;
  onChange(options: ExportOptions): void;
  onReview(): void;
  onExport(): void;
}

export function ExportOptionsView(props: ExportOptionsViewProps) {
  const { project, effectSet, options, jobError, onChange, onReview, onExport } = props;
  const { t } = useTranslation(['export', 'errors']);
  const { formatByteCount } = useFormatters();
  const { value, error: estimateError } = useExportEstimates(project, options.includeAudio);

  const estimate = value?.estimates[options.mode];
  const requiredByteCount = FREE_SPACE_FACTOR * (estimate?.byteCount ?? 0);
  const isDiskFull = value !== undefined && value.freeByteCount < requiredByteCount;
  const error = jobError ?? estimateError;

  return (
    <ExportLayout
      actions={
        <>
          {isDiskFull && (
            <Note
              icon="alert-circle"
              tone="danger"
              text={t('notes.diskFull', {
                required: formatByteCount(requiredByteCount),
                free: formatByteCount(value.freeByteCount),
              })}
            />
          )}
          {error && !isDiskFull && (
            <Note icon="alert-circle" tone="danger" text={t(`errors:codes.${error}`)} />
          )}
          <PrimaryButton label={t('export')} disabled={isDiskFull} onPress={onExport} />
        </>
      }
    >
      <ExportQuality
        mediaType={project.mediaType}
        mode={options.mode}
        estimates={value?.estimates}
        isEstimating={!value && !estimateError}
        onChange={mode => onChange({ ...options, mode })}
      />
      <View style={styles.notes}>
        {project.hasAudio && (
          <View style={styles.soundRow}>
            <Icon
              name={options.includeAudio ? 'volume-high' : 'volume-off'}
              color={colors.textSecondary}
            />
            <AppText aria-hidden style={styles.soundLabel}>
              {t('removeSound')}
            </AppText>
            <ToggleSwitch
              label={t('removeSound')}
              value={!options.includeAudio}
              onChange={isMuted => onChange({ ...options, includeAudio: !isMuted })}
            />
          </View>
        )}
        <CoverageNotes effectSet={effectSet} onReview={onReview} />
        {estimate?.isScaledDown && (
          <Note
            icon="arrow-collapse"
            tone="secondary"
            text={t('notes.scaledDown', { ...estimate.outputSize })}
          />
        )}
        <Note icon="map-marker-off-outline" tone="success" text={t('notes.metadataRemoved')} />
      </View>
    </ExportLayout>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.xxs },
  soundRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  soundLabel: { flex: 1 },
});
