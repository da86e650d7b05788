import { createStore, type StoreApi } from 'zustand/vanilla';
import { getErrorCode } from '../../domain/errors';
import { clamp } from '../../domain/geometry';
import type { ErrorCode } from '../../types/errors';
import type { PixelFrame } from '../../types/media';
import type { SourceMedia } from '../../types/project';
import type { MediaEngine } from '../interfaces';
import { getDecodeOptions } from '../stillFrames';
import { createLazyFrameReader } from './frameReader';
import type { PlaybackClock } from './playbackClock';
import { findNextTimestamp, playFrames } from './playFrames';

const PLAYBACK_LONG_SIDE = 960;
/** Still frames are larger, because they are the ones that the user zooms into. */
const STILL_LONG_SIDES = { video: 1280, photo: 2048 };

export interface PlayerState {
  /** The displayed frame. Its timestamp is the time of every edit. */
  frame: PixelFrame | null;
  /** The playhead. It leads `frame` while a seek is pending. */
  positionMs: number;
  isPlaying: boolean;
  /** Set while frames are flowing, which is when the sound plays. */
  clock: PlaybackClock | null;
  error: ErrorCode | null;
}

export interface PreviewPlayer {
  store: StoreApi<PlayerState>;
  /** The timestamp of the displayed frame, or 0 before the first one. */
  getDisplayedMs(): number;
  /** Pauses, and resolves once the latest requested frame is displayed. Never rejects. */
  seekTo(positionMs: number): Promise<void>;
  stepFrame(step: 1 | -1): Promise<void>;
  play(): Promise<void>;
  pause(): void;
  /** Stops all work and releases the decoders. A later call reopens them. */
  releasePlayer(): void;
}

export function createPreviewPlayer(mediaEngine: MediaEngine, source: SourceMedia): PreviewPlayer {
  const durationMs = source.durationMs ?? 0;
  const sessionOptions = getDecodeOptions(source, PLAYBACK_LONG_SIDE);
  const stillReader = createLazyFrameReader(
    mediaEngine,
    source,
    STILL_LONG_SIDES[source.mediaType],
  );
  const store = createStore<PlayerState>(() => ({
    frame: null,
    positionMs: 0,
    isPlaying: false,
    clock: null,
    error: null,
  }));
  let playback: AbortController | undefined;
  let requestedMs: number | undefined;
  let pendingSeek: Promise<void> | undefined;
  let pendingStep = Promise.resolve();
  let releaseCount = 0;

  const reportError = (error: unknown) => store.setState({ error: getErrorCode(error) });
  const getDisplayedMs = () => store.getState().frame?.timestampMs ?? 0;

  function stopPlayback() {
    playback?.abort();
    store.setState({ isPlaying: false, clock: null });
  }

  /** Decodes one frame at a time, and skips every request but the latest. */
  async function showRequestedFrames() {
    while (requestedMs !== undefined) {
      const timestampMs = requestedMs;
      requestedMs = undefined;
      await stillReader
        .readFrame(timestampMs)
        .then(frame => store.setState({ frame, error: null }), reportError);
    }
    pendingSeek = undefined;
  }

  function seekTo(positionMs: number) {
    stopPlayback();
    requestedMs = clamp(positionMs, 0, durationMs);
    store.setState({ positionMs: requestedMs });
    pendingSeek ??= showRequestedFrames();
    return pendingSeek;
  }

  function pause() {
    if (store.getState().isPlaying) {
      void seekTo(getDisplayedMs());
    }
  }

  /** Steps are queued, so that each of several quick taps moves one frame. */
  function stepFrame(step: 1 | -1) {
    const initialReleaseCount = releaseCount;
    pause();
    pendingStep = pendingStep
      .then(async () => {
        await pendingSeek;
        const displayedMs = getDisplayedMs();
        const targetMs =
          step === 1
            ? await findNextTimestamp(mediaEngine, sessionOptions, displayedMs)
            : displayedMs - 1;
        if (releaseCount === initialReleaseCount) {
          await seekTo(targetMs ?? durationMs);
          store.setState({ positionMs: getDisplayedMs() });
        }
      })
      .catch(reportError);
    return pendingStep;
  }

  function getPlaybackStartMs() {
    const frameDurationMs = 1000 / (source.fps ?? 1);
    const isAtEnd = store.getState().positionMs >= durationMs - 1.5 * frameDurationMs;
    return isAtEnd ? 0 : Math.floor(getDisplayedMs());
  }

  async function play() {
    stopPlayback();
    playback = new AbortController();
    const { signal } = playback;
    store.setState({ isPlaying: true, error: null });
    try {
      await pendingSeek;
      await playFrames(
        mediaEngine,
        { ...sessionOptions, startMs: getPlaybackStartMs() },
        {
          signal,
          onStart: clock => store.setState({ clock }),
          onFrame: frame => store.setState({ frame, positionMs: frame.timestampMs }),
        },
      );
      if (!signal.aborted) {
        await seekTo(durationMs);
      }
    } catch (error) {
      if (!signal.aborted) {
        stopPlayback();
        reportError(error);
      }
    }
  }

  function releasePlayer() {
    stopPlayback();
    releaseCount += 1;
    requestedMs = undefined;
    void Promise.resolve(pendingSeek).then(stillReader.closeReader);
  }

  return { store, getDisplayedMs, seekTo, stepFrame, play, pause, releasePlayer };
}
