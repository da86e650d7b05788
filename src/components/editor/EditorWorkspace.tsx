import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useEditorActions } from '../../hooks/editor/useEditorActions';
import {
  EditorSessionContext,
  useEditorSession,
  useNewEditorSession,
} from '../../hooks/editor/useEditorSession';
import { useReviewMoments } from '../../hooks/editor/useReviewMoments';
import { useTrackingOutcome } from '../../hooks/editor/useTrackingOutcome';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectRunningJobType } from '../../store/selectors';
import type { Project } from '../../types/project';
import { ExportSheet } from '../export/ExportSheet';
import { EditorCanvas } from './canvas/EditorCanvas';
import { EditorHeader } from './EditorHeader';
import { EffectDrawer } from './list/EffectDrawer';
import { ToolPanel } from './panels/ToolPanel';
import { Timeline } from './timeline/Timeline';
import { ToolBar } from './ToolBar';
import { useEditorLayout } from './useEditorLayout';

interface EditorWorkspaceProps {
  project: Project;
  onBack(): void;
}

/** The editor of one open project. */
export function EditorWorkspace({ project, onBack }: EditorWorkspaceProps) {
  const session = useNewEditorSession(project);
  return (
    <EditorSessionContext value={session}>
      <WorkspaceLayout onBack={onBack} />
    </EditorSessionContext>
  );
}

function WorkspaceLayout({ onBack }: Pick<EditorWorkspaceProps, 'onBack'>) {
  const { project, player } = useEditorSession();
  const { openMoment, discardPreview } = useEditorActions();
  const moments = useReviewMoments();
  const { panelHeight, ...listHeights } = useEditorLayout(project);
  const [isExportVisible, setIsExportVisible] = useState(false);
  const isExporting = useAppSelector(state => selectRunningJobType(state) === 'export');
  useTrackingOutcome();

  useEffect(() => {
    // The export needs the hardware decoder that the preview holds.
    if (isExporting) {
      player.releasePlayer();
    }
  }, [isExporting, player]);

  function openExport() {
    discardPreview();
    player.pause();
    setIsExportVisible(true);
  }

  function startReview() {
    setIsExportVisible(false);
    openMoment(moments[0]);
  }

  return (
    <View style={styles.workspace}>
      <EditorHeader onBack={onBack} onExport={openExport} />
      <EditorCanvas />
      {project.mediaType === 'video' ? <Timeline /> : <View style={styles.gap} />}
      <ToolBar />
      <ToolPanel height={panelHeight} />
      <EffectDrawer {...listHeights} />
      <ExportSheet
        isVisible={isExportVisible}
        onClose={() => setIsExportVisible(false)}
        onReview={startReview}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1 },
  gap: { height: spacing.sm },
});
