import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { editorSizes } from '../../config/editorTheme';
import { maxFontScales, spacing } from '../../config/theme';
import { clamp } from '../../domain/geometry';
import type { SourceMedia } from '../../types/project';

/** The height in the tool panel that is text, and so grows with the system's text size. */
const PANEL_TEXT_HEIGHT = 56;
/** Rows that the list keeps beside tall media, if the canvas still gets its minimum height. */
const RESERVED_ROW_COUNT = 2;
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
  const availableHeight = frame.height - insets.top - insets.bottom - fixedHeight;
  const fullWidthHeight = (frame.width * source.height) / source.width;
  const minListHeight = clamp(
    availableHeight - editorSizes.minCanvas,
    editorSizes.row,
    RESERVED_ROW_COUNT * editorSizes.row,
  );
  const defaultListHeight = clamp(
    availableHeight - Math.max(fullWidthHeight, editorSizes.minCanvas),
    minListHeight,
    MAX_DEFAULT_ROW_COUNT * editorSizes.row,
  );

  return { panelHeight, defaultListHeight, expandedListHeight: defaultListHeight + toolsHeight };
}
