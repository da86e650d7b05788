import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { editorSizes } from '../../config/editorTheme';
import { maxFontScales, spacing } from '../../config/theme';
import { clamp } from '../../domain/geometry';
import type { SourceMedia } from '../../types/project';

/** The height in the tool panel that is text, and so grows with the system's text size. */
const PANEL_TEXT_HEIGHT = 56;
const MAX_DEFAULT_ROW_COUNT = 4;

/** Shares the screen's height between the canvas, the tools and the effect list. */
export function useEditorLayout(source: SourceMedia) {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const fontScale = clamp(useWindowDimensions().fontScale, 1, maxFontScales.compact);

  const panelHeight = editorSizes.toolPanel + (fontScale - 1) * PANEL_TEXT_HEIGHT;
  const timelineHeight = source.mediaType === 'video' ? editorSizes.timeline : spacing.sm;
  const toolsHeight = editorSizes.toolBar + panelHeight;
  const fixedHeight = editorSizes.header + timelineHeight + toolsHeight + editorSizes.listHeader;
  const canvasHeight = clamp(
    (frame.width * source.height) / source.width,
    editorSizes.minCanvas,
    editorSizes.maxCanvas,
  );
  const spareHeight = frame.height - insets.top - insets.bottom - fixedHeight - canvasHeight;
  const defaultListHeight = clamp(
    spareHeight,
    editorSizes.row,
    MAX_DEFAULT_ROW_COUNT * editorSizes.row,
  );

  return { panelHeight, defaultListHeight, expandedListHeight: defaultListHeight + toolsHeight };
}
