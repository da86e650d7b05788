import { getViewDistance } from '../../../../domain/viewport';
import type { EditorActions } from '../../../../hooks/editor/useEditorActions';
import type { EditorViewStore } from '../../../../store/editorViewStore';
import type { EffectSet } from '../../../../types/effect';
import type { ViewPoint, ViewRect } from '../../../../types/geometry';
import type { Project } from '../../../../types/project';

/** Points that a finger can roll during a tap. */
const MAX_TAP_DISTANCE = 10;

/** The editor at the moment that a finger touches the canvas. */
export interface InteractionContext {
  project: Project;
  effectSet: EffectSet;
  selectedEffectId: string | null;
  frameRect: ViewRect;
  viewStore: EditorViewStore;
  actions: EditorActions;
}

/** One finger's work, from touch to release. It ends with either `finish` or `cancel`. */
export interface Interaction {
  moveTo(point: ViewPoint): void;
  finish(): void;
  /** Leaves the project and the view as they were before the touch. */
  cancel(): void;
}

/** Passes a drag on to `drag`, and calls `onTap` if the finger lifts without having moved. */
export function distinguishTap(
  startPoint: ViewPoint,
  drag: Interaction | undefined,
  onTap?: () => void,
): Interaction {
  let isDragging = false;
  return {
    moveTo(point) {
      isDragging ||= getViewDistance(startPoint, point) > MAX_TAP_DISTANCE;
      if (isDragging) {
        drag?.moveTo(point);
      }
    },
    finish: () => (isDragging ? drag?.finish() : onTap?.()),
    cancel: () => drag?.cancel(),
  };
}
