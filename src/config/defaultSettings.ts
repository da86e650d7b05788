import type { Settings } from '../types/settings';

export const DEFAULT_SETTINGS: Settings = {
  defaultStyle: 'mosaic',
  defaultStrength: 60,
  defaultWidthNorm: 0.08,
  exportMode: 'smart',
};
