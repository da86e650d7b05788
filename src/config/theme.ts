export const colors = {
  screen: '#131313',
  sheet: '#1A1A1A',
  bar: '#1E1E1E',
  raised: '#2A2A2A',
  canvas: '#000000',
  transparent: 'transparent',

  fillSubtle: 'rgba(255, 255, 255, 0.05)',
  fill: 'rgba(255, 255, 255, 0.12)',
  fillStrong: 'rgba(255, 255, 255, 0.18)',
  separator: 'rgba(255, 255, 255, 0.08)',
  handle: 'rgba(255, 255, 255, 0.3)',
  /** Behind a sheet or a dialog. */
  backdrop: 'rgba(0, 0, 0, 0.65)',
  /** Behind text on a picture. White keeps a contrast of 4.5:1 over a white picture. */
  overlay: 'rgba(0, 0, 0, 0.6)',

  text: '#FFFFFF',
  textSecondary: 'rgba(255, 255, 255, 0.8)',
  textMuted: 'rgba(255, 255, 255, 0.6)',
  /** On the gradient and on white. White reaches only 2.7:1 on the gradient. */
  textInverse: '#131313',

  accent: '#FF6B9D',
  accentEnd: '#FF6B35',
  accentTint: 'rgba(255, 107, 157, 0.14)',
  success: '#66BB6A',
  successTint: 'rgba(102, 187, 106, 0.14)',
  warning: '#FFA726',
  danger: '#FF6B6B',
  dangerTint: 'rgba(255, 107, 107, 0.14)',
  /** The fill of a destructive button, under white text. */
  destructive: '#D81B54',
  recording: '#FF3B30',
} as const;

export const effectColors = { face: '#FF6B9D', target: '#67B8E3', pen: '#FFA726' } as const;

export const effectTints = {
  face: 'rgba(255, 107, 157, 0.16)',
  target: 'rgba(103, 184, 227, 0.16)',
  pen: 'rgba(255, 167, 38, 0.16)',
} as const;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radii = { badge: 6, card: 12, group: 16, dialog: 20, sheet: 24, pill: 999 } as const;

export const borderWidths = { thin: 1, regular: 2, thick: 4 } as const;

export const typography = {
  display: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  headline: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  button: { fontSize: 16, lineHeight: 20, fontWeight: '600' },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  labelStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '400' },
} as const;

/** Limits on the system's text scale. `compact` is for text in a control that cannot wrap. */
export const maxFontScales = { regular: 2, compact: 1.3 } as const;

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24, xl: 32, xxl: 44 } as const;

export const sizes = {
  touchTarget: 44,
  iconButton: 40,
  buttonLarge: 52,
  buttonSmall: 36,
  row: 52,
  header: 56,
  pillBar: 64,
  handleWidth: 40,
  handleHeight: 4,
  sliderThumb: 20,
  sliderTrack: 4,
  sliderLabel: 64,
  sliderValue: 32,
  switchWidth: 44,
  switchHeight: 26,
  progressBar: 6,
  messageIcon: 96,
  logoSmall: 28,
  logoLarge: 128,
  shutter: 76,
  statusDot: 8,
  cardAspectRatio: 0.9,
  exportPreviewSmall: 132,
  exportPreviewLarge: 220,
  dialogMaxWidth: 340,
  contentMaxWidth: 520,
} as const;

export const opacities = { disabled: 0.4, dimmed: 0.6, pressed: 0.8 } as const;

export const shadows = { floating: '0 6px 20px rgba(0, 0, 0, 0.5)' } as const;

/** Milliseconds. */
export const durations = { fade: 200, screen: 250, toast: 5000, toastWithAction: 10000 } as const;

export const motion = {
  pressedScale: 0.97,
  dialogStartScale: 0.9,
  spring: { damping: 26, stiffness: 280, mass: 1 },
  /** Points that a finger moves before a drag starts. */
  dragThreshold: 4,
  /** A drag longer than this, in points, or faster, in points a second, dismisses a sheet. */
  dismissDistance: 96,
  dismissVelocity: 800,
} as const;
