import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Mp4OutputFormat,
  Output,
  Quality,
  VideoSample,
  VideoSampleSource,
  type InputAudioTrack,
} from 'mediabunny';
import type { Size } from '../../../src/types/geometry';
import type { VideoEncodingOptions } from '../../../src/types/media';
import { throwUnsupportedFile } from './videoInput';

/** A decoder needs the one or two packets before time 0. */
const MAX_PRIMING_SECONDS = 0.05;

export interface Mp4Writer {
  /** `timing` is in seconds. */
  encodeFrame(pixels: Uint8Array, timing: { timestamp: number; duration: number }): Promise<void>;
  finishFile(): Promise<Blob>;
  cancelFile(): Promise<void>;
}

/** Chromium on Linux has no AAC encoder, so audio is copied whatever its codec. */
async function addAudioCopy(output: Output, track: InputAudioTrack): Promise<() => Promise<void>> {
  const codec = (await track.getCodec()) ?? throwUnsupportedFile('Its audio codec is unknown');
  const decoderConfig = (await track.getDecoderConfig()) ?? undefined;
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  return async () => {
    for await (const packet of new EncodedPacketSink(track).packets()) {
      // Sound that an edit list trimmed off must not remain hidden in the export.
      if (packet.timestamp >= -MAX_PRIMING_SECONDS) {
        await source.add(packet, { decoderConfig });
      }
    }
  };
}

export async function openMp4Writer(
  size: Size,
  options: VideoEncodingOptions,
  audioTrack: InputAudioTrack | undefined,
  frameRate: number,
): Promise<Mp4Writer> {
  const target = new BufferTarget();
  const output = new Output({ target, format: new Mp4OutputFormat() });
  const videoSource = new VideoSampleSource({
    codec: options.codec === 'h264' ? 'avc' : 'hevc',
    quality: new Quality({ bitrate: Math.round(options.bitrate) }),
    // Rate control needs the frame rate. As track metadata it would also round the timestamps.
    onEncoderConfig: config => Object.assign(config, { framerate: frameRate }),
  });
  output.addVideoTrack(videoSource);
  const copyAudio = options.includeAudio && audioTrack && (await addAudioCopy(output, audioTrack));
  await output.start();

  return {
    async encodeFrame(pixels, timing) {
      const layout = { format: 'RGBX', codedWidth: size.width, codedHeight: size.height } as const;
      const sample = new VideoSample(pixels, { ...layout, ...timing });
      await videoSource.add(sample).finally(() => sample.close());
    },
    async finishFile() {
      if (copyAudio) {
        await copyAudio();
      }
      await output.finalize();
      return new Blob([target.buffer ?? ''], { type: 'video/mp4' });
    },
    cancelFile: () => output.cancel(),
  };
}
