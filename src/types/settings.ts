import type { EffectStyle } from './effect';

export type ExportMode = 'smart' | 'original';

export interface Settings {
  defaultStyle: EffectStyle;
  defaultStrength: number;
  defaultWidthNorm: number;
  exportMode: ExportMode;
}
