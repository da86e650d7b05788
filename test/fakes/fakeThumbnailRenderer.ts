import type { ThumbnailRenderer } from '../../src/services/interfaces';
import type { Hook } from './hook';

export interface FakeThumbnailRenderer extends ThumbnailRenderer {
  setHook(hook: Hook | undefined): void;
}

/** Instead of a JPEG, the file names the effects that it would show: "masks: Pen 1, Face 2". */
export function createFakeThumbnailRenderer(): FakeThumbnailRenderer {
  let hook: Hook | undefined;
  return {
    setHook(nextHook) {
      hook = nextHook;
    },
    async renderProjectThumbnail(_source, { effects }) {
      await hook?.();
      const labels = effects.filter(({ enabled }) => enabled).map(({ label }) => label);
      return btoa(`masks: ${labels.join(', ')}`);
    },
  };
}
