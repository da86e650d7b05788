import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { ExportOptions } from '../../services/interfaces';
import type { RootState } from '../../store/createStore';
import {
  selectExportResult,
  selectJob,
  selectProject,
  selectSettings,
} from '../../store/selectors';
import { isJobInProgress } from '../../store/slices/jobSlice';
import { cancelJob, dismissJob } from '../../store/thunks/jobThunks';
import { BottomSheet } from '../common/BottomSheet';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ExportSteps } from './ExportSteps';

interface ExportSheetProps {
  isVisible: boolean;
  onClose(): void;
  /** Called after `onClose`, to show the moments at which tracking was unsure. */
  onReview(): void;
}

function selectExportJob(state: RootState) {
  const job = selectJob(state);
  return job?.type === 'export' ? job : null;
}

export function ExportSheet({ isVisible, onClose, onReview }: ExportSheetProps) {
  const { t } = useTranslation('export');
  const dispatch = useAppDispatch();
  const project = useAppSelector(selectProject);
  const job = useAppSelector(selectExportJob);
  const hasResult = useAppSelector(selectExportResult) !== null;
  const { exportMode } = useAppSelector(selectSettings);
  const [options, setOptions] = useState<ExportOptions>({ mode: exportMode, includeAudio: true });
  /** The job that the user was asked about stopping. */
  const [jobIdToStop, setJobIdToStop] = useState<string>();
  /** A toast's Retry can start an export while the sheet is closed. The sheet then opens itself. */
  const [isOpenedByJob, setIsOpenedByJob] = useState(false);

  const isRunning = job !== null && isJobInProgress(job);
  if (isRunning && !isOpenedByJob && job.request.type === 'export') {
    setIsOpenedByJob(true);
    setOptions({ mode: job.request.mode, includeAudio: job.request.includeAudio });
  }
  if (!project) {
    return null;
  }

  function dismissExportJob() {
    if (job) {
      void dispatch(dismissJob());
    }
  }

  function closeSheet() {
    setIsOpenedByJob(false);
    onClose();
  }

  function changeOptions(nextOptions: ExportOptions) {
    // The Retry of a failed export would use the old options, and could keep the sound.
    dismissExportJob();
    setOptions(nextOptions);
  }

  const optionsTitle = hasResult ? undefined : t(`titles.${project.mediaType}`);
  return (
    <BottomSheet
      isVisible={isVisible || isOpenedByJob}
      title={isRunning ? t('running.title') : optionsTitle}
      onClose={isRunning ? () => setJobIdToStop(job.id) : closeSheet}
      // Dismissing deletes the exported file, so it waits until the player is gone.
      onHidden={dismissExportJob}
    >
      <ExportSteps
        project={project}
        job={job}
        options={options}
        onOptionsChange={changeOptions}
        onReview={() => {
          closeSheet();
          onReview();
        }}
        onDone={closeSheet}
      />
      <ConfirmDialog
        isVisible={isRunning && !hasResult && job.id === jobIdToStop}
        title={t('stopDialog.title')}
        body={t('stopDialog.body')}
        confirmLabel={t('stopDialog.confirm')}
        cancelLabel={t('stopDialog.cancel')}
        isDestructive
        onConfirm={() => dispatch(cancelJob())}
        onCancel={() => setJobIdToStop(undefined)}
      />
    </BottomSheet>
  );
}
