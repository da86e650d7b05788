import { useEffect, useRef } from 'react';
import { useEditorSession, usePlayerState } from '../../../hooks/editor/useEditorSession';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import type { PlayerControls } from '../../../services/interfaces';
import { toastShown } from '../../../store/slices/toastSlice';

/** Plays the clip's sound while frames are flowing, and keeps the frames in step with it. */
export function SoundTrack() {
  const dispatch = useAppDispatch();
  const { PlayerView } = useServices().playback;
  const { project } = useEditorSession();
  const clock = usePlayerState(player => player.clock);
  const controls = useRef<PlayerControls>(null);

  useEffect(() => {
    if (clock) {
      controls.current?.seekTo(clock.getPositionMs());
    }
  }, [clock]);

  return (
    <PlayerView
      ref={controls}
      sourcePath={project.sourceUri}
      output="sound"
      isPlaying={clock !== null}
      onProgress={positionMs => clock?.synchronize(positionMs)}
      onError={() => dispatch(toastShown({ kind: 'playbackFailed' }))}
    />
  );
}
