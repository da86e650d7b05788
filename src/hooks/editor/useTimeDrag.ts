import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { spacing } from '../../config/theme';
import { clamp } from '../../domain/geometry';
import { useEditorSession } from './useEditorSession';

/** One point of a bar is seconds of a long clip, so a finger this far from the bar drags slower. */
const FINE_DRAG_DISTANCE = 80;
const FINE_DRAG_RATE = 0.1;
const LIST_START_DISTANCE = 10;
const LIST_SCROLL_DISTANCE = 8;

interface TimeDragOptions {
  testID: string;
  /** In a list, only a clearly horizontal drag starts. Any other one scrolls. */
  isInList: boolean;
  /** Receives the time under the finger, and returns the time that the drag starts from. */
  onStart(touchedMs: number): number;
  onChange(positionMs: number): void;
  onEnd?(positionMs: number): void;
  onCancel?(): void;
}

/** A drag along a bar that stands for the whole clip. Pass `handleLayout` to the bar. */
export function useTimeDrag(options: TimeDragOptions) {
  const durationMs = useEditorSession().project.durationMs ?? 0;
  const [barWidth, setBarWidth] = useState(0);
  const drag = useRef({ positionMs: 0, offsetX: 0 });
  const millisecondsPerPoint = durationMs / Math.max(barWidth, 1);

  function startDrag(offsetX: number) {
    const touchedMs = clamp(offsetX * millisecondsPerPoint, 0, durationMs);
    drag.current = { positionMs: options.onStart(touchedMs), offsetX };
  }

  const gesture = usePanGesture({
    testID: options.testID,
    runOnJS: true,
    hitSlop: options.isInList ? { horizontal: spacing.md } : 0,
    activeOffsetX: options.isInList ? [-LIST_START_DISTANCE, LIST_START_DISTANCE] : [0, 0],
    failOffsetY: options.isInList
      ? [-LIST_SCROLL_DISTANCE, LIST_SCROLL_DISTANCE]
      : [-FINE_DRAG_DISTANCE, FINE_DRAG_DISTANCE],
    onBegin: event => startDrag(event.x),
    onUpdate: event => {
      const rate = Math.abs(event.translationY) > FINE_DRAG_DISTANCE ? FINE_DRAG_RATE : 1;
      const deltaMs = (event.x - drag.current.offsetX) * millisecondsPerPoint * rate;
      drag.current = { positionMs: drag.current.positionMs + deltaMs, offsetX: event.x };
      options.onChange(clamp(drag.current.positionMs, 0, durationMs));
    },
    onDeactivate: ({ canceled }) =>
      canceled
        ? options.onCancel?.()
        : options.onEnd?.(clamp(drag.current.positionMs, 0, durationMs)),
  });

  const handleLayout = (event: LayoutChangeEvent) => setBarWidth(event.nativeEvent.layout.width);
  return { gesture, handleLayout };
}
