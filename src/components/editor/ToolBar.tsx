import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { editorSizes } from '../../config/editorTheme';
import { colors, radii, spacing } from '../../config/theme';
import { useEditorActions } from '../../hooks/editor/useEditorActions';
import { useEditorSession, useViewState } from '../../hooks/editor/useEditorSession';
import { useSortedFaces } from '../../hooks/editor/useSortedEffects';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { EditorTool } from '../../store/editorViewStore';
import { selectCanEdit } from '../../store/selectors';
import { startJob } from '../../store/thunks/jobThunks';
import type { MediaType } from '../../types/project';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { EFFECT_ICONS } from './effectIcons';

const TOOLS: Record<MediaType, EditorTool[]> = {
  photo: ['pen', 'faces', 'select'],
  video: ['pen', 'faces', 'target', 'select'],
};

const TOOL_ICONS: Record<EditorTool, IconName> = {
  pen: EFFECT_ICONS.pen,
  faces: EFFECT_ICONS.face,
  target: EFFECT_ICONS.target,
  select: 'cursor-default-outline',
};

export function ToolBar() {
  const { t } = useTranslation('editor');
  const dispatch = useAppDispatch();
  const { project } = useEditorSession();
  const { chooseTool } = useEditorActions();
  const currentTool = useViewState(view => view.tool);
  const canEdit = useAppSelector(selectCanEdit);
  const hasFaces = useSortedFaces().length > 0;

  function handlePress(tool: EditorTool) {
    chooseTool(tool);
    if (tool === 'faces' && !hasFaces) {
      void dispatch(startJob({ type: 'faces' }));
    }
  }

  return (
    <View role="tablist" style={styles.bar}>
      {TOOLS[project.mediaType].map(tool => {
        const isSelected = tool === currentTool;
        return (
          <PressableScale
            key={tool}
            role="tab"
            aria-label={t(`tools.${tool}`)}
            aria-selected={isSelected}
            disabled={!canEdit}
            onPress={() => handlePress(tool)}
            style={[styles.tool, isSelected && styles.selectedTool]}
          >
            <Icon
              name={TOOL_ICONS[tool]}
              color={isSelected ? colors.accent : colors.textSecondary}
            />
            <AppText
              variant="captionStrong"
              tone={isSelected ? 'accent' : 'secondary'}
              isCompact
              numberOfLines={1}
            >
              {t(`tools.${tool}`)}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: editorSizes.toolBar,
    marginHorizontal: spacing.lg,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.bar,
    flexDirection: 'row',
  },
  tool: {
    flex: 1,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  selectedTool: { backgroundColor: colors.accentTint },
});
