import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, opacities } from '../../config/theme';

/** Darkens the top and the bottom of the picture, so that white controls show on a bright scene. */
export function EdgeShade() {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.shade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.canvas} stopOpacity={opacities.disabled} />
            <Stop offset={0.15} stopColor={colors.canvas} stopOpacity={0} />
            <Stop offset={0.7} stopColor={colors.canvas} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.canvas} stopOpacity={opacities.dimmed} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  shade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
