import {
  ALL_FORMATS,
  BlobSource,
  Input,
  type InputAudioTrack,
  type InputVideoTrack,
  type VideoSample,
} from 'mediabunny';
import { AppError } from '../../../src/domain/errors';
import { readPixels } from './pixelCanvas';

export interface VideoInput {
  videoTrack: InputVideoTrack;
  /** The track that an export keeps. */
  audioTrack: InputAudioTrack | undefined;
  closeInput(): void;
}

/** A browser's decoders name no cause, so any failure of theirs counts as an unsupported file. */
export function throwUnsupportedFile(cause: unknown): never {
  throw new AppError('unsupportedFile', `Cannot decode the source: ${cause}`);
}

export async function openVideoInput(blob: Blob): Promise<VideoInput> {
  const input = new Input({ source: new BlobSource(blob), formats: ALL_FORMATS });
  try {
    const videoTrack = await input.getPrimaryVideoTrack();
    if (videoTrack === null || !(await videoTrack.canDecode())) {
      throw new Error('It has no video track that this browser decodes');
    }
    const audioTracks = await input.getAudioTracks();
    const audioCodecs = await Promise.all(audioTracks.map(track => track.getCodec()));
    const audioTrack = audioTracks[audioCodecs.indexOf('aac')] ?? audioTracks[0];
    return { videoTrack, audioTrack, closeInput: () => input.dispose() };
  } catch (error) {
    input.dispose();
    return throwUnsupportedFile(error);
  }
}

/** The upright picture, stretched to the size of `context`. */
export function readSamplePixels(
  sample: VideoSample,
  context: OffscreenCanvasRenderingContext2D,
): ImageDataArray {
  sample.drawWithFit(context, { fit: 'fill' });
  return readPixels(context);
}
