import { useEffect, useImperativeHandle, useRef, type CSSProperties } from 'react';
import { ignoreError } from '../../../src/domain/errors';
import type { Playback, PlayerViewProps } from '../../../src/services/interfaces';
import type { BlobStore } from './blobStore';

export function createVideoElementPlayback(blobStore: BlobStore): Playback {
  function PlayerView(props: PlayerViewProps) {
    const { ref, sourcePath, isPlaying, output, onProgress, onEnd, onError } = props;
    const videoRef = useRef<HTMLVideoElement>(null);

    useImperativeHandle(ref, () => ({
      seekTo(positionMs) {
        if (videoRef.current) {
          videoRef.current.currentTime = positionMs / 1000;
        }
      },
    }));

    useEffect(() => {
      const video = videoRef.current;
      if (!isPlaying || !video) {
        return undefined;
      }
      // `play` rejects when `pause` interrupts it. A real failure arrives as the `error` event.
      video.play().catch(ignoreError);
      return () => video.pause();
    }, [isPlaying, sourcePath]);

    return (
      <video
        ref={videoRef}
        src={blobStore.getUrl(sourcePath)}
        hidden={output === 'sound'}
        style={pictureStyle}
        onTimeUpdate={({ currentTarget }) => {
          if (!currentTarget.paused) {
            onProgress?.(currentTarget.currentTime * 1000);
          }
        }}
        onEnded={() => onEnd?.()}
        onError={({ currentTarget }) => onError(currentTarget.error)}
      />
    );
  }

  return { PlayerView };
}

const pictureStyle: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };
