import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import { useViewState } from '../../../hooks/editor/useEditorSession';
import { useAppSelector } from '../../../hooks/useAppStore';
import type { EditorTool } from '../../../store/editorViewStore';
import { selectRunningJobType } from '../../../store/selectors';
import { FacesPanel } from './FacesPanel';
import { JobPanel } from './JobPanel';
import { PenPanel } from './PenPanel';
import { SelectPanel } from './SelectPanel';
import { TargetPanel } from './TargetPanel';

const PANELS: Record<EditorTool, ComponentType> = {
  pen: PenPanel,
  faces: FacesPanel,
  target: TargetPanel,
  select: SelectPanel,
};

interface ToolPanelProps {
  height: number;
}

export function ToolPanel({ height }: ToolPanelProps) {
  const tool = useViewState(view => view.tool);
  const jobType = useAppSelector(selectRunningJobType);
  const Panel = jobType === 'faces' || jobType === 'target' ? JobPanel : PANELS[tool];
  return (
    <View style={[styles.panel, { height }]}>
      <Panel />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    justifyContent: 'center',
  },
});
