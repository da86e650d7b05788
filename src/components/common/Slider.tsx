import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { colors, motion, opacities, radii, sizes, spacing } from '../../config/theme';
import { clamp } from '../../domain/geometry';
import { getAdjustableProps } from './adjustableProps';
import { GradientFill } from './GradientFill';

const ACCESSIBILITY_STEP_COUNT = 20;

export interface SliderProps {
  /** Read by screen readers. It is also the test id of the drag gesture. */
  label: string;
  /** Integers. The parent passes back what `onChange` reports. */
  value: number;
  min: number;
  max: number;
  disabled?: boolean;
  /** Called on every change of the value. */
  onChange(value: number): void;
  /** Called once per drag, tap or accessibility action, after the last `onChange`. */
  onCommit?(value: number): void;
}

export function Slider({ label, value, min, max, disabled, onChange, onCommit }: SliderProps) {
  const [width, setWidth] = useState(0);

  function getValueAt(offsetX: number): number {
    const ratio = (offsetX - sizes.sliderThumb / 2) / Math.max(1, width - sizes.sliderThumb);
    return clamp(Math.round(min + ratio * (max - min)), min, max);
  }

  function commitValue(nextValue: number) {
    onChange(nextValue);
    onCommit?.(nextValue);
  }

  function adjustValue(direction: 1 | -1) {
    const step = Math.ceil((max - min) / ACCESSIBILITY_STEP_COUNT);
    if (!disabled) {
      commitValue(clamp(value + direction * step, min, max));
    }
  }

  const drag = usePanGesture({
    testID: label,
    enabled: !disabled,
    runOnJS: true,
    activeOffsetX: [-motion.dragThreshold, motion.dragThreshold],
    failOffsetY: [-spacing.md, spacing.md],
    onUpdate: event => onChange(getValueAt(event.x)),
    onDeactivate: event => commitValue(getValueAt(event.x)),
  });
  const tap = useTapGesture({
    enabled: !disabled,
    runOnJS: true,
    maxDistance: spacing.md,
    onActivate: event => commitValue(getValueAt(event.x)),
  });
  const gesture = useCompetingGestures(drag, tap);
  const percent = `${clamp((value - min) / (max - min), 0, 1) * 100}%` as const;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...getAdjustableProps(label, String(value), adjustValue)}
        aria-disabled={disabled}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={[styles.target, disabled && styles.disabled]}
      >
        <View style={styles.track}>
          <View style={[styles.filledTrack, { width: percent }]}>
            <GradientFill />
          </View>
          <View style={[styles.thumb, { left: percent }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    flexGrow: 1,
    height: sizes.touchTarget,
    paddingHorizontal: sizes.sliderThumb / 2,
    justifyContent: 'center',
  },
  disabled: { opacity: opacities.disabled },
  track: {
    height: sizes.sliderTrack,
    borderRadius: radii.pill,
    backgroundColor: colors.fillStrong,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  filledTrack: { height: sizes.sliderTrack, borderRadius: radii.pill, overflow: 'hidden' },
  thumb: {
    position: 'absolute',
    width: sizes.sliderThumb,
    height: sizes.sliderThumb,
    marginLeft: -sizes.sliderThumb / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
