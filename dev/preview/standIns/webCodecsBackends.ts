import { EncodedPacketSink, VideoSampleSink, type VideoSample } from 'mediabunny';
import type { FrameExtractor } from '../../../src/services/interfaces';
import type { FrameExtractorOptions, VideoSessionOptions } from '../../../src/types/media';
import { SEEK_TOLERANCE_MS, type SessionBackend } from '../../sessionContract';
import type { BlobStore } from './blobStore';
import { openMp4Writer } from './mp4Writer';
import { createPixelContext } from './pixelCanvas';
import { openVideoInput, readSamplePixels, throwUnsupportedFile } from './videoInput';

export async function openSessionBackend(
  blobStore: BlobStore,
  options: VideoSessionOptions,
): Promise<SessionBackend> {
  const { sourcePath, startMs, outputOptions } = options;
  const { videoTrack, audioTrack, closeInput } = await openVideoInput(
    blobStore.getBlob(sourcePath),
  );
  const writer =
    outputOptions &&
    (await openMp4Writer(
      options,
      outputOptions,
      audioTrack,
      (await videoTrack.computePacketStats()).averagePacketRate,
    ));
  const context = createPixelContext(options);
  const samples = new VideoSampleSink(videoTrack).samples(startMs / 1000);
  let sample: VideoSample | undefined;
  let isReleased = false;

  return {
    async advanceFrame() {
      // An edit list gives the frames that it trims off negative timestamps.
      do {
        sample?.close();
        sample = (await samples.next().catch(throwUnsupportedFile)).value ?? undefined;
      } while (sample && (sample.timestamp < 0 || isReleased));
      return sample && sample.timestamp * 1000;
    },
    copyPixels: async target => target.set(readSamplePixels(sample!, context)),
    encodeFrame: (pixels, timestampMs) =>
      writer!.encodeFrame(pixels, { timestamp: timestampMs / 1000, duration: sample!.duration }),
    async finishOutput() {
      const blob = await writer!.finishFile();
      if (!isReleased) {
        await blobStore.setEntry(outputOptions!.outputPath, blob);
      }
    },
    async releaseBackend(isOutputFinished) {
      isReleased = true;
      sample?.close();
      await samples.return();
      if (writer && !isOutputFinished) {
        await writer.cancelFile();
        await blobStore.deleteEntries([outputOptions.outputPath]);
      }
      closeInput();
    },
  };
}

export async function openExtractorBackend(
  blobStore: BlobStore,
  options: FrameExtractorOptions,
): Promise<FrameExtractor> {
  const { sourcePath, width, height } = options;
  const { videoTrack, closeInput } = await openVideoInput(blobStore.getBlob(sourcePath));
  const context = createPixelContext(options);
  const packetSink = new EncodedPacketSink(videoTrack);
  const sampleSink = new VideoSampleSink(videoTrack);

  /** The frame on screen at `seconds`, or else the first frame that the edit list keeps. */
  async function decodeSample(seconds: number): Promise<VideoSample> {
    for await (const sample of sampleSink.samples(Math.max(seconds, 0))) {
      if (sample.timestamp >= 0) {
        return sample;
      }
      sample.close();
    }
    throw new Error(`No frame at ${seconds} s`);
  }

  return {
    async extractFrame(timestampMs, seekMode) {
      const seconds = (timestampMs + SEEK_TOLERANCE_MS) / 1000;
      const keyPacket = seekMode === 'keyframe' ? await packetSink.getKeyPacket(seconds) : null;
      const sample = await decodeSample(keyPacket?.timestamp ?? seconds).catch(
        throwUnsupportedFile,
      );
      const pixels = readSamplePixels(sample, context).buffer;
      sample.close();
      return { pixels, width, height, timestampMs: sample.timestamp * 1000 };
    },
    closeExtractor: async () => closeInput(),
  };
}
