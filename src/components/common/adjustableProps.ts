import type { ViewProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Makes a view a control that a screen reader can step up and down. */
export function getAdjustableProps(
  label: string,
  valueText: string,
  onAdjust: (step: 1 | -1) => void,
): ViewProps {
  return {
    accessible: true,
    // iOS derives the adjustable trait from this role only, not from `role="slider"`.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: event => onAdjust(event.nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
