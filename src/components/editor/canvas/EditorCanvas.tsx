import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { colors, spacing } from '../../../config/theme';
import { FITTED_VIEWPORT } from '../../../domain/viewport';
import { useEditorSession, useViewState } from '../../../hooks/editor/useEditorSession';
import { CanvasChip } from './CanvasChip';
import { CanvasStatus } from './CanvasStatus';
import { RegionLabels } from './RegionLabels';
import { SceneView } from './SceneView';
import { SelectionControls } from './SelectionControls';
import { useCanvasGesture } from './useCanvasGesture';
import { useScene } from './useScene';

export function EditorCanvas() {
  const { t } = useTranslation('editor');
  const { project, viewStore } = useEditorSession();
  const sceneStore = useScene();
  const gesture = useCanvasGesture();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    viewStore.setState({ canvasSize: { width: layout.width, height: layout.height } });
  }

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('canvas.label')}
          onLayout={handleLayout}
          style={styles.surface}
        >
          <SceneView sceneStore={sceneStore} />
        </View>
      </GestureDetector>
      <RegionLabels sceneStore={sceneStore} />
      <ZoomReset />
      {project.mediaType === 'video' && <SelectionControls sceneStore={sceneStore} />}
      <CanvasStatus />
    </View>
  );
}

function ZoomReset() {
  const { t } = useTranslation('editor');
  const { viewStore } = useEditorSession();
  const isVisible = useViewState(view => view.viewport.zoom > 1 && view.touchPoint === null);
  return (
    isVisible && (
      <View style={styles.zoomReset}>
        <CanvasChip
          icon="arrow-collapse"
          label={t('canvas.resetZoom')}
          isIconOnly
          onPress={() => viewStore.setState({ viewport: FITTED_VIEWPORT })}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.canvas },
  surface: { flex: 1 },
  // The top and bottom edges belong to the selection's controls.
  zoomReset: { position: 'absolute', right: spacing.sm, top: '42%' },
});
