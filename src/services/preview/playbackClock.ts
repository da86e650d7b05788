/** A position further off than this was reported before the sound player finished its seek. */
const MAX_CORRECTION_MS = 1000;

export interface PlaybackClock {
  getPositionMs(): number;
  /** Follows the sound player, which reports its position only a few times a second. */
  synchronize(soundPositionMs: number): void;
}

export function startPlaybackClock(startMs: number): PlaybackClock {
  let offsetMs = startMs - Date.now();
  const getPositionMs = () => Date.now() + offsetMs;
  return {
    getPositionMs,
    synchronize(soundPositionMs) {
      const correctionMs = soundPositionMs - getPositionMs();
      if (Math.abs(correctionMs) <= MAX_CORRECTION_MS) {
        offsetMs += correctionMs;
      }
    },
  };
}
