import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../components/common/ConfirmDialog';
import { MessageView } from '../components/common/MessageView';
import { PrimaryButton } from '../components/common/PrimaryButton';
import { Screen } from '../components/common/Screen';
import { SecondaryButton } from '../components/common/SecondaryButton';
import { CreateProjectBar } from '../components/projects/CreateProjectBar';
import { ImportProgress } from '../components/projects/ImportProgress';
import { Logo } from '../components/projects/Logo';
import { ProjectGrid, ProjectGridSkeleton } from '../components/projects/ProjectGrid';
import { ProjectsHeader } from '../components/projects/ProjectsHeader';
import { sizes } from '../config/theme';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import {
  selectIsImporting,
  selectProjectsStatus,
  selectProjectSummaries,
} from '../store/selectors';
import { startApp } from '../store/thunks/appThunks';
import { importMedia } from '../store/thunks/importThunks';
import { deleteProject } from '../store/thunks/projectThunks';
import type { RootStackParamList } from '../types/navigation';
import type { ProjectSummary } from '../types/project';

type ProjectsScreenProps = NativeStackScreenProps<RootStackParamList, 'Projects'>;

export function ProjectsScreen({ navigation }: ProjectsScreenProps) {
  const { t } = useTranslation(['projects', 'common']);
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const status = useAppSelector(selectProjectsStatus);
  const summaries = useAppSelector(selectProjectSummaries);
  const isImporting = useAppSelector(selectIsImporting);
  // Outlives the dialog's visibility, so that its text stays while it fades out.
  const [projectToDelete, setProjectToDelete] = useState<ProjectSummary>();
  const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);

  const openEditor = useCallback(
    ({ id }: Pick<ProjectSummary, 'id'>) => navigation.navigate('Editor', { projectId: id }),
    [navigation],
  );
  const openDeleteDialog = useCallback(
    (summary: ProjectSummary) => {
      haptics.playImpact('light');
      setProjectToDelete(summary);
      setIsDeleteDialogVisible(true);
    },
    [haptics],
  );
  const openCamera = () => navigation.navigate('Camera');

  async function startImport() {
    const id = await dispatch(importMedia());
    if (id) {
      openEditor({ id });
    }
  }

  function renderContent() {
    if (status === 'loading') {
      return <ProjectGridSkeleton />;
    }
    if (status === 'failed') {
      return (
        <MessageView
          icon="folder-alert-outline"
          title={t('failed.title')}
          body={t('failed.body')}
          actions={<PrimaryButton label={t('common:retry')} onPress={() => dispatch(startApp())} />}
        />
      );
    }
    if (summaries.length === 0) {
      return (
        <MessageView
          icon={<Logo size={sizes.logoLarge} />}
          title={t('empty.title')}
          body={t('empty.body')}
          actions={
            <>
              <PrimaryButton icon="image-plus" label={t('import')} onPress={startImport} />
              <SecondaryButton icon="camera-outline" label={t('camera')} onPress={openCamera} />
            </>
          }
        />
      );
    }
    return (
      <>
        <ProjectGrid summaries={summaries} onOpen={openEditor} onDelete={openDeleteDialog} />
        <CreateProjectBar onImport={startImport} onOpenCamera={openCamera} />
      </>
    );
  }

  return (
    <Screen>
      <ProjectsHeader onOpenSettings={() => navigation.navigate('Settings')} />
      {renderContent()}
      {isImporting && <ImportProgress />}
      {projectToDelete && (
        <ConfirmDialog
          isVisible={isDeleteDialogVisible}
          title={t('deleteDialog.title')}
          body={t(`deleteDialog.${projectToDelete.origin}`)}
          confirmLabel={t('common:delete')}
          isDestructive
          onCancel={() => setIsDeleteDialogVisible(false)}
          onConfirm={() => {
            haptics.playImpact('light');
            setIsDeleteDialogVisible(false);
            void dispatch(deleteProject(projectToDelete.id));
          }}
        />
      )}
    </Screen>
  );
}
