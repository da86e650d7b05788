import { useRef } from 'react';
import { usePanGesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import { getFrameRect, pinchViewport, type TouchPair } from '../../../domain/viewport';
import { useEditorActions } from '../../../hooks/editor/useEditorActions';
import { useEditorSession } from '../../../hooks/editor/useEditorSession';
import { useAppStore } from '../../../hooks/useAppStore';
import { selectCanEdit } from '../../../store/selectors';
import type { ViewPoint } from '../../../types/geometry';
import type { Interaction } from './interactions/interaction';
import { startInteraction } from './interactions/startInteraction';

function getViewPoint({ x, y }: { x: number; y: number }): ViewPoint {
  return { viewX: x, viewY: y };
}

function getTouchPair({ allTouches }: GestureTouchEvent): TouchPair | undefined {
  return allTouches.length === 2
    ? [getViewPoint(allTouches[0]), getViewPoint(allTouches[1])]
    : undefined;
}

/** One finger edits. A second finger cancels that edit, and the two zoom and pan. */
export function useCanvasGesture() {
  const store = useAppStore();
  const { project, player, viewStore } = useEditorSession();
  const actions = useEditorActions();
  const interaction = useRef<Interaction>(undefined);
  const previousTouches = useRef<TouchPair>(undefined);

  function beginInteraction(point: ViewPoint) {
    const state = store.getState();
    if (!selectCanEdit(state) || !player.store.getState().frame) {
      return;
    }
    player.pause();
    const { effectSet, selectedEffectId } = state.editor;
    const { canvasSize, viewport } = viewStore.getState();
    const frameRect = getFrameRect(canvasSize, project, viewport);
    const context = { project, effectSet, selectedEffectId, frameRect, viewStore, actions };
    interaction.current = startInteraction(context, point);
  }

  function endInteraction(outcome: 'finish' | 'cancel') {
    interaction.current?.[outcome]();
    interaction.current = undefined;
  }

  function handleTouchesDown(event: GestureTouchEvent) {
    previousTouches.current = getTouchPair(event);
    if (event.allTouches.length > 1) {
      endInteraction('cancel');
    }
  }

  function handleTouchesMove(event: GestureTouchEvent) {
    const previous = previousTouches.current;
    const touches = getTouchPair(event);
    previousTouches.current = touches;
    if (previous && touches) {
      viewStore.setState(({ viewport, canvasSize }) => ({
        viewport: pinchViewport(viewport, canvasSize, project, previous, touches),
      }));
    }
  }

  return usePanGesture({
    testID: 'canvas',
    runOnJS: true,
    minDistance: 0,
    onBegin: event => event.numberOfPointers <= 1 && beginInteraction(getViewPoint(event)),
    onUpdate: event =>
      event.numberOfPointers > 1
        ? endInteraction('cancel')
        : interaction.current?.moveTo(getViewPoint(event)),
    onDeactivate: event => endInteraction(event.canceled ? 'cancel' : 'finish'),
    // A tap never activates the pan, and ends as a failed gesture.
    onFinalize: () => endInteraction('finish'),
    onTouchesDown: handleTouchesDown,
    onTouchesMove: handleTouchesMove,
  });
}
