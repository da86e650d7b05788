/** The editor's own dimensions, in points. Colours and shared sizes are in theme.ts. */
export const editorSizes = {
  header: 48,
  timeline: 56,
  toolBar: 56,
  /** The same for every tool, so that the canvas keeps its size. */
  toolPanel: 116,
  filmstrip: 36,
  timeLabel: 46,
  playhead: 4,
  listHeader: 52,
  row: 52,
  rowIcon: 36,
  rowLabel: 92,
  spanBar: 8,
  selectedSpanBar: 20,
  spanHandle: 10,
  spanHandleHeight: 28,
  portrait: 56,
  portraitBadge: 22,
  regionLabel: 22,
  outline: 2,
  outlineDash: 6,
  boxHandle: 6,
  loupe: 104,
  /** The canvas gets this height before the list gets a second row. */
  minCanvas: 260,
} as const;
