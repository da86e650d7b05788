import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { selectProjectSummaries } from '../../store/selectors';
import { deleteAllProjects, getStorageByteCount } from '../../store/thunks/projectThunks';
import { AppText } from '../common/AppText';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

export function StorageSection() {
  const { t } = useTranslation(['settings', 'common']);
  const { formatByteCount } = useFormatters();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const summaries = useAppSelector(selectProjectSummaries);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const projectCount = summaries.length;
  const cameraProjectCount = summaries.filter(({ origin }) => origin === 'camera').length;
  const { value: byteCount } = useAsyncResult(
    useCallback(
      async () => (projectCount > 0 ? dispatch(getStorageByteCount()) : undefined),
      [dispatch, projectCount],
    ),
  );

  return (
    <>
      <SettingsSection title={t('storage.title')}>
        <SettingsRow label={t('storage.projectCount', { count: projectCount })}>
          {byteCount !== undefined && <AppText tone="muted">{formatByteCount(byteCount)}</AppText>}
        </SettingsRow>
        <SettingsRow
          label={t('storage.deleteAll')}
          tone="danger"
          disabled={projectCount === 0}
          onPress={() => setIsDialogVisible(true)}
        />
      </SettingsSection>
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t('deleteAllDialog.title')}
        body={
          cameraProjectCount > 0
            ? t('deleteAllDialog.cameraBody', { count: cameraProjectCount })
            : t('deleteAllDialog.body')
        }
        confirmLabel={t('common:delete')}
        isDestructive
        onCancel={() => setIsDialogVisible(false)}
        onConfirm={() => {
          haptics.playImpact('light');
          setIsDialogVisible(false);
          void dispatch(deleteAllProjects());
        }}
      />
    </>
  );
}
