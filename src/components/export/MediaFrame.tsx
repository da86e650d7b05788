import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../config/theme';
import type { Size } from '../../types/geometry';

/** Leaves room for the sheet's text and buttons on a small phone. */
const MAX_WINDOW_HEIGHT_SHARE = 0.34;

interface MediaFrameProps {
  mediaSize: Size;
  maxHeight: number;
  children: ReactNode;
}

/** A rounded box of the media's shape, so that no part of the picture is cropped from view. */
export function MediaFrame({ mediaSize, maxHeight, children }: MediaFrameProps) {
  const windowSize = useWindowDimensions();
  const scale = Math.min(
    Math.min(maxHeight, windowSize.height * MAX_WINDOW_HEIGHT_SHARE) / mediaSize.height,
    (Math.min(windowSize.width, sizes.contentMaxWidth) - 2 * spacing.xl) / mediaSize.width,
  );
  return (
    <View
      style={[styles.frame, { width: mediaSize.width * scale, height: mediaSize.height * scale }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minWidth: sizes.pillBar,
    minHeight: sizes.pillBar,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.group,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
});
