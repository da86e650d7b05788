import * as z from 'zod';
import { DEFAULT_SETTINGS } from '../../config/defaultSettings';
import { MAX_PEN_WIDTH_NORM, MIN_PEN_WIDTH_NORM } from '../../config/limits';
import { exportModeSchema, strengthSchema, styleSchema } from '../../domain/projectFileSchema';
import type { Settings } from '../../types/settings';
import type { KeyValueStore } from '../interfaces';

const SETTINGS_KEY = 'settings';

const settingsSchema = z.object({
  defaultStyle: styleSchema.catch(DEFAULT_SETTINGS.defaultStyle),
  defaultStrength: strengthSchema.catch(DEFAULT_SETTINGS.defaultStrength),
  defaultWidthNorm: z
    .number()
    .min(MIN_PEN_WIDTH_NORM)
    .max(MAX_PEN_WIDTH_NORM)
    .catch(DEFAULT_SETTINGS.defaultWidthNorm),
  exportMode: exportModeSchema.catch(DEFAULT_SETTINGS.exportMode),
});

/** Never rejects: a value that is missing or invalid takes its default. */
export async function loadSettings(keyValueStore: KeyValueStore): Promise<Settings> {
  try {
    return settingsSchema.parse(JSON.parse((await keyValueStore.getItem(SETTINGS_KEY)) ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export function saveSettings(keyValueStore: KeyValueStore, settings: Settings): Promise<void> {
  return keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
