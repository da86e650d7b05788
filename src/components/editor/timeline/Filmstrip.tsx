import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { editorSizes } from '../../../config/editorTheme';
import { borderWidths, colors, radii, spacing } from '../../../config/theme';
import { useEditorSession } from '../../../hooks/editor/useEditorSession';
import { useFilmstrip } from '../../../hooks/editor/useFilmstrip';
import { useReviewMoments } from '../../../hooks/editor/useReviewMoments';
import { FILMSTRIP_FRAME_COUNT } from '../../../services/preview/filmstrip';
import { Playhead } from './Playhead';
import { getSpanStyle } from './spanStyle';

/** The clip's pictures, with the playhead and a mark at each moment to check. */
export const Filmstrip = memo(function Filmstrip() {
  const durationMs = useEditorSession().project.durationMs ?? 0;
  const uris = useFilmstrip();
  const moments = useReviewMoments();
  return (
    <>
      <View style={styles.strip}>
        {uris.map((uri, index) => (
          <Image key={index} source={{ uri }} fadeDuration={0} style={styles.picture} />
        ))}
      </View>
      {moments.map((moment, index) => (
        <View key={index} style={[styles.mark, getSpanStyle(moment, durationMs)]} />
      ))}
      <Playhead style={styles.playhead} />
    </>
  );
});

const styles = StyleSheet.create({
  strip: {
    height: editorSizes.filmstrip,
    borderRadius: spacing.sm,
    overflow: 'hidden',
    backgroundColor: colors.raised,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  picture: { width: `${100 / FILMSTRIP_FRAME_COUNT}%`, height: editorSizes.filmstrip },
  mark: {
    position: 'absolute',
    top: 0,
    minWidth: spacing.sm,
    height: spacing.sm,
    marginLeft: -spacing.xs,
    borderRadius: radii.pill,
    borderWidth: borderWidths.thin,
    borderColor: colors.screen,
    backgroundColor: colors.warning,
    pointerEvents: 'none',
  },
  playhead: {
    width: editorSizes.playhead,
    height: editorSizes.filmstrip + spacing.sm,
    marginLeft: -editorSizes.playhead / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    boxShadow: `0 0 2px ${colors.canvas}`,
  },
});
