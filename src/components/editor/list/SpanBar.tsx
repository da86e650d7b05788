import { StyleSheet, View } from 'react-native';
import { editorSizes } from '../../../config/editorTheme';
import { borderWidths, colors, effectColors, radii, spacing } from '../../../config/theme';
import { useEditorSession } from '../../../hooks/editor/useEditorSession';
import type { Effect } from '../../../types/effect';
import { Playhead } from '../timeline/Playhead';
import { getSpanStyle } from '../timeline/spanStyle';

interface SpanBarProps {
  effect: Pick<Effect, 'kind' | 'enabled' | 'startMs' | 'endMs'>;
  isSelected?: boolean;
}

/** Where an effect lies within the clip. */
export function SpanBar({ effect, isSelected }: SpanBarProps) {
  const durationMs = useEditorSession().project.durationMs ?? 0;
  const backgroundColor = effect.enabled ? effectColors[effect.kind] : colors.handle;
  return (
    <View style={styles.container}>
      <View style={[styles.bar, isSelected && styles.selectedBar]}>
        <View style={[styles.span, { backgroundColor }, getSpanStyle(effect, durationMs)]} />
      </View>
      <Playhead style={styles.playhead} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', pointerEvents: 'none' },
  bar: {
    height: editorSizes.spanBar,
    borderRadius: radii.badge,
    backgroundColor: colors.separator,
  },
  selectedBar: { height: editorSizes.selectedSpanBar },
  span: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    minWidth: spacing.xs,
    borderRadius: radii.badge,
  },
  playhead: {
    width: borderWidths.regular,
    height: editorSizes.selectedSpanBar,
    marginLeft: -borderWidths.thin,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
});
