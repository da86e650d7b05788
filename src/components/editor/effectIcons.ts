import type { EffectKind } from '../../types/effect';
import type { IconName } from '../common/Icon';

export const EFFECT_ICONS: Record<EffectKind, IconName> = {
  pen: 'brush',
  face: 'face-recognition',
  target: 'crosshairs',
};
