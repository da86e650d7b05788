import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MessageView } from '../components/common/MessageView';
import { PrimaryButton } from '../components/common/PrimaryButton';
import { EditorWorkspace } from '../components/editor/EditorWorkspace';
import { LeaveGuard } from '../components/editor/LeaveGuard';
import { colors } from '../config/theme';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { selectProject } from '../store/selectors';
import { closeProject, openProject } from '../store/thunks/editorThunks';
import type { RootStackParamList } from '../types/navigation';

type EditorScreenProps = NativeStackScreenProps<RootStackParamList, 'Editor'>;

export function EditorScreen({ navigation, route }: EditorScreenProps) {
  const { projectId } = route.params;
  const { t } = useTranslation(['editor', 'errors']);
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const error = useAppSelector(state => state.editor.error);
  // Each edit changes the project's date, which the workspace does not show.
  const project = useAppSelector(selectProject, (previous, next) => previous?.id === next?.id);

  useEffect(() => {
    void dispatch(openProject(projectId));
    return () => void dispatch(closeProject(projectId));
  }, [dispatch, projectId]);

  function renderContent() {
    if (error) {
      return (
        <MessageView
          icon="file-alert-outline"
          title={t('openFailed')}
          body={t(`errors:codes.${error}`)}
          actions={<PrimaryButton label={t('backToProjects')} onPress={navigation.goBack} />}
        />
      );
    }
    if (project?.id !== projectId) {
      return (
        <ActivityIndicator aria-label={t('opening')} color={colors.accent} style={styles.loading} />
      );
    }
    return <EditorWorkspace key={projectId} project={project} onBack={navigation.goBack} />;
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {renderContent()}
      <LeaveGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  loading: { flex: 1 },
});
