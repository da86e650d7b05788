import { useTranslation } from 'react-i18next';
import { JOB_FAILURE_TOAST_KINDS, type Toast, type ToastKind } from '../store/slices/toastSlice';
import { retryJob } from '../store/thunks/jobThunks';
import { flushProject } from '../store/thunks/saveThunks';
import { useAppDispatch } from './useAppStore';
import { useOpenSystemSettings } from './useOpenSystemSettings';

/** The kinds that report an outcome. Every other kind reports a failure and its reason. */
const NOTICE_KINDS = [
  'noFacesFound',
  'noNewFacesFound',
  'photoRecovered',
  'recordingRecovered',
  'recordingInterrupted',
  'recordingLimitReached',
] as const satisfies ToastKind[];

interface ToastContent {
  title: string;
  body: string;
  isFailure: boolean;
  action?: { label: string; onPress(): void };
}

export function useToastContent({ kind, error }: Toast): ToastContent {
  const { t } = useTranslation(['errors', 'common']);
  const dispatch = useAppDispatch();
  const openSystemSettings = useOpenSystemSettings();

  function getAction(): ToastContent['action'] {
    if (error === 'photoAccessDenied') {
      return { label: t('common:openSettings'), onPress: openSystemSettings };
    }
    if (kind === 'saveFailed') {
      return { label: t('common:retry'), onPress: () => void dispatch(flushProject()) };
    }
    if (Object.values(JOB_FAILURE_TOAST_KINDS).includes(kind)) {
      return { label: t('common:retry'), onPress: () => void dispatch(retryJob()) };
    }
    return undefined;
  }

  const noticeKind = NOTICE_KINDS.find(candidate => candidate === kind);
  return {
    title: t(`toastTitles.${kind}`),
    body: noticeKind ? t(`toastBodies.${noticeKind}`) : t(`codes.${error ?? 'unknown'}`),
    isFailure: !noticeKind,
    action: getAction(),
  };
}
