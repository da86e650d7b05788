import type { SingleFormTranslations } from '../../translationTypes';
import { camera } from './camera';
import { common } from './common';
import { editor } from './editor';
import { errors } from './errors';
import { exportSheet } from './export';
import { projects } from './projects';
import { settings } from './settings';

export const zh: SingleFormTranslations = {
  camera,
  common,
  editor,
  errors,
  export: exportSheet,
  projects,
  settings,
};
