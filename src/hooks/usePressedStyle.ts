import type { ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion, opacities } from '../config/theme';

const DIMMED_STYLE: ViewStyle = { opacity: opacities.pressed };
const SCALED_STYLE: ViewStyle = { ...DIMMED_STYLE, transform: [{ scale: motion.pressedScale }] };

/** The style of a control while a finger is on it. */
export function usePressedStyle(): ViewStyle {
  return useReducedMotion() ? DIMMED_STYLE : SCALED_STYLE;
}
