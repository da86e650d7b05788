import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectIsJobRunning } from '../../store/selectors';
import { cancelJob } from '../../store/thunks/jobThunks';
import { ConfirmDialog } from '../common/ConfirmDialog';

/** Asks before leaving the editor, by any route, while a job runs. Leaving cancels the job. */
export function LeaveGuard() {
  const { t } = useTranslation('editor');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isJobRunning = useAppSelector(selectIsJobRunning);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const [isVisible, setIsVisible] = useState(false);

  usePreventRemove(isJobRunning, ({ data }) => {
    setBlockedAction(data.action);
    setIsVisible(true);
  });

  function handleLeave() {
    void dispatch(cancelJob());
    setIsVisible(false);
  }

  function handleStay() {
    setBlockedAction(undefined);
    setIsVisible(false);
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('job.leaveTitle')}
      body={t('job.leaveBody')}
      confirmLabel={t('job.leave')}
      cancelLabel={t('job.stay')}
      isDestructive
      onConfirm={handleLeave}
      onCancel={handleStay}
      // iOS cannot remove a screen while it presents a modal.
      onHidden={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
