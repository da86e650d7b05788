import {
  BlobSource,
  BufferTarget,
  Conversion,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import { useEffect, useImperativeHandle, useRef, type CSSProperties } from 'react';
import type {
  CameraCapture,
  CameraViewProps,
  Recording,
  RecordingEndReason,
  RecordingOptions,
} from '../../../src/services/interfaces';
import { SAMPLES } from '../../samples/samples';
import { applyFaults, hasParameterValue } from '../queryParameters';
import type { BlobStore } from './blobStore';
import { createCachePath } from './browserFileSystem';
import { fetchSample, getSampleUrl } from './sampleFiles';

/** When `?camera=interrupted` and `?camera=limit` end a recording. */
const EARLY_END_MS = 2000;

async function trimSample(durationMs: number, includeAudio: boolean): Promise<Blob> {
  const source = new BlobSource(await fetchSample(SAMPLES.people));
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input: new Input({ source, formats: [MP4] }),
    output: new Output({ target, format: new Mp4OutputFormat() }),
    trim: { end: durationMs / 1000 },
    audio: { discard: !includeAudio },
  });
  await conversion.execute();
  return new Blob([target.buffer ?? ''], { type: 'video/mp4' });
}

export function createSampleCamera(blobStore: BlobStore): CameraCapture {
  async function capturePhoto(video: HTMLVideoElement): Promise<string> {
    await applyFaults('camera');
    await video.play();
    const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    const path = createCachePath('jpg');
    await blobStore.setEntry(path, await canvas.convertToBlob({ type: 'image/jpeg' }));
    return path;
  }

  /** The recording is the sample from its start, for as long as the user recorded. */
  async function startRecording(
    video: HTMLVideoElement,
    { outputPath, maxDurationMs }: RecordingOptions,
    includeAudio: boolean,
  ): Promise<Recording> {
    await applyFaults('camera');
    video.currentTime = 0;
    const startedAtMs = performance.now();
    let endRecording: (reason: RecordingEndReason) => void;
    const ended = new Promise<RecordingEndReason>(resolve => {
      endRecording = resolve;
      const limitMs = hasParameterValue('camera', 'limit') ? EARLY_END_MS : maxDurationMs;
      setTimeout(() => resolve('limitReached'), limitMs);
      if (hasParameterValue('camera', 'interrupted')) {
        setTimeout(() => resolve('interrupted'), EARLY_END_MS);
      }
    }).then(async reason => {
      const durationMs = performance.now() - startedAtMs;
      await blobStore.setEntry(outputPath, await trimSample(durationMs, includeAudio));
      return reason;
    });
    return { ended, stopRecording: async () => endRecording('stopped') };
  }

  function CameraView({ ref, position, recordsAudio, onStatusChange }: CameraViewProps) {
    const videoRef = useRef<HTMLVideoElement>(null);
    const isAvailable = !hasParameterValue('camera', 'none');

    useEffect(() => {
      onStatusChange(
        isAvailable
          ? { state: 'ready', hasFlash: position === 'back', canFlip: true }
          : { state: 'unavailable' },
      );
    }, [isAvailable, position, onStatusChange]);

    useImperativeHandle(ref, () => ({
      capturePhoto: () => capturePhoto(videoRef.current!),
      startRecording: options => startRecording(videoRef.current!, options, recordsAudio),
    }));

    if (hasParameterValue('camera', 'crash')) {
      throw new Error('The query has camera=crash');
    }

    return (
      <video
        ref={videoRef}
        src={getSampleUrl(SAMPLES.people)}
        hidden={!isAvailable}
        style={{ ...viewfinderStyle, scale: position === 'front' ? '-1 1' : '1' }}
        muted
        autoPlay
        loop
      />
    );
  }

  return { CameraView };
}

const viewfinderStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
