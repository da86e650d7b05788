import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { sizes } from '../../../config/theme';
import { useEditorSession, usePlayerState } from '../../../hooks/editor/useEditorSession';
import { useTimeDrag } from '../../../hooks/editor/useTimeDrag';
import { useFormatters } from '../../../hooks/useFormatters';
import { getAdjustableProps } from '../../common/adjustableProps';
import { Filmstrip } from './Filmstrip';

const ACCESSIBILITY_STEP_MS = 1000;

export function Scrubber() {
  const { t } = useTranslation('editor');
  const { formatDuration } = useFormatters();
  const { player } = useEditorSession();
  const positionText = usePlayerState(({ positionMs }) => formatDuration(positionMs));
  const seekTo = (positionMs: number) => void player.seekTo(positionMs);

  const { gesture, handleLayout } = useTimeDrag({
    testID: 'scrubber',
    isInList: false,
    onStart: touchedMs => {
      seekTo(touchedMs);
      return touchedMs;
    },
    onChange: seekTo,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps(t('timeline.position'), positionText, step =>
          seekTo(player.store.getState().positionMs + step * ACCESSIBILITY_STEP_MS),
        )}
        onLayout={handleLayout}
        style={styles.target}
      >
        <Filmstrip />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
});
