import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useServices } from '../../hooks/useServices';
import type { ExportOptions } from '../../services/interfaces';
import { selectEffectSet, selectExportResult } from '../../store/selectors';
import { isJobInProgress, type CurrentJob } from '../../store/slices/jobSlice';
import { cancelJob, startJob } from '../../store/thunks/jobThunks';
import type { Project } from '../../types/project';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ExportOptionsView } from './ExportOptionsView';
import { ExportProgressView } from './ExportProgressView';
import { ExportResultView } from './ExportResultView';

interface ExportStepsProps {
  project: Project;
  job: CurrentJob | null;
  options: ExportOptions;
  onOptionsChange(options: ExportOptions): void;
  onReview(): void;
  onDone(): void;
}

/** The options, the progress or the result, whichever the export job's state calls for. */
export function ExportSteps(props: ExportStepsProps) {
  const { project, job, options, onOptionsChange, onReview, onDone } = props;
  const { t } = useTranslation('export');
  const { thumbnailRenderer } = useServices();
  const dispatch = useAppDispatch();
  const effectSet = useAppSelector(selectEffectSet);
  const result = useAppSelector(selectExportResult);
  const [isUncoveredDialogVisible, setIsUncoveredDialogVisible] = useState(false);

  // Rendered while the user chooses, so that its decoder is free again when the export starts.
  const { value: thumbnail } = useAsyncResult(
    useCallback(
      () => thumbnailRenderer.renderProjectThumbnail(project, effectSet),
      [thumbnailRenderer, project, effectSet],
    ),
  );

  function startExport() {
    setIsUncoveredDialogVisible(false);
    void dispatch(startJob({ type: 'export', ...options }));
  }

  function renderStep() {
    if (job && isJobInProgress(job)) {
      return (
        <ExportProgressView
          job={job}
          mediaSize={project}
          thumbnail={thumbnail}
          canCancel={!result}
          onCancel={() => dispatch(cancelJob())}
        />
      );
    }
    if (job && result) {
      return (
        <ExportResultView
          result={result}
          mediaSize={project}
          saveError={job.error}
          onDone={onDone}
        />
      );
    }
    const isAnythingCovered = effectSet.effects.some(({ enabled }) => enabled);
    return (
      <ExportOptionsView
        project={project}
        effectSet={effectSet}
        options={options}
        jobError={job?.error ?? null}
        onChange={onOptionsChange}
        onReview={onReview}
        onExport={isAnythingCovered ? startExport : () => setIsUncoveredDialogVisible(true)}
      />
    );
  }

  return (
    <>
      {renderStep()}
      <ConfirmDialog
        isVisible={isUncoveredDialogVisible}
        title={t('uncoveredDialog.title')}
        body={t('uncoveredDialog.body')}
        confirmLabel={t('uncoveredDialog.confirm')}
        onConfirm={startExport}
        onCancel={() => setIsUncoveredDialogVisible(false)}
      />
    </>
  );
}
