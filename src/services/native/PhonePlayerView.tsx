import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Video, { SelectedVideoTrackType, type VideoRef } from 'react-native-video';
import type { PlayerViewProps } from '../interfaces';
import { convertPathToUri } from './fileUri';

const PROGRESS_INTERVAL_MS = 100;
/** Frees one of Android's few hardware decoders for the editor's own frames. */
const NO_VIDEO_TRACK = { type: SelectedVideoTrackType.DISABLED };

export function PhonePlayerView({
  ref,
  sourcePath,
  isPlaying,
  output,
  onProgress,
  onEnd,
  onError,
}: PlayerViewProps) {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri: convertPathToUri(sourcePath) }), [sourcePath]);
  const showsPicture = output === 'picture';

  useImperativeHandle(
    ref,
    () => ({ seekTo: positionMs => videoRef.current?.seek(positionMs / 1000) }),
    [],
  );

  return (
    <Video
      ref={videoRef}
      source={source}
      style={showsPicture ? StyleSheet.absoluteFill : styles.hidden}
      resizeMode="contain"
      paused={!isPlaying}
      selectedVideoTrack={showsPicture ? undefined : NO_VIDEO_TRACK}
      // AirPlay would send the unmasked source to another device.
      allowsExternalPlayback={false}
      ignoreSilentSwitch="ignore"
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onProgress={({ currentTime }) => onProgress?.(currentTime * 1000)}
      onEnd={onEnd}
      onError={({ error }) => onError(new Error(`Playback failed: ${JSON.stringify(error)}`))}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 0, height: 0, opacity: 0 },
});
