import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useEditorSession } from '../../../hooks/editor/useEditorSession';

interface PlayheadProps {
  /** The line's size and colour. */
  style: StyleProp<ViewStyle>;
}

/** A line that crosses its parent as the clip plays. */
export function Playhead({ style }: PlayheadProps) {
  const { playheadRatio } = useEditorSession();
  const barWidth = useSharedValue(0);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: playheadRatio.get() * barWidth.get() }],
  }));
  return (
    <View style={styles.bar} onLayout={event => barWidth.set(event.nativeEvent.layout.width)}>
      <Animated.View style={[style, positionStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...StyleSheet.absoluteFill, justifyContent: 'center', pointerEvents: 'none' },
});
