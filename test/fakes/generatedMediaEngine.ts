import {
  createCheckedExtractor,
  openCheckedSession,
  SEEK_TOLERANCE_MS,
  type SessionBackend,
} from '../../dev/sessionContract';
import { AppError, ignoreError } from '../../src/domain/errors';
import { limitSize } from '../../src/domain/geometry';
import { getFrameByteCount } from '../../src/domain/pixels';
import type { FileSystem, MediaEngine } from '../../src/services/interfaces';
import type { Size } from '../../src/types/geometry';
import type { PixelFrame, VideoMetadata, VideoSessionOptions } from '../../src/types/media';

export type Rgb = readonly [red: number, green: number, blue: number];

export interface GeneratedPhoto extends Size {
  /** `x` and `y` are source pixels. The default is a flat grey. */
  getPixel?(x: number, y: number, timestampMs: number): Rgb;
}

export interface GeneratedVideo extends GeneratedPhoto, Partial<Omit<VideoMetadata, keyof Size>> {
  durationMs: number;
  /** The default is a constant `frameRate`, or 30 frames a second. */
  timestampsMs?: number[];
}

export type EngineOperation =
  keyof MediaEngine | 'readFrame' | 'writeFrame' | 'finishOutput' | 'extractFrame';

/** Runs before every operation. Throw to fail it, or return a promise to delay it. */
export type EngineHook = (operation: EngineOperation, timestampMs?: number) => void | Promise<void>;

export interface GeneratedMediaEngine extends MediaEngine {
  /** Writes a small file at `path` that stands for the media wherever it is moved or copied. */
  addVideo(path: string, video: GeneratedVideo): Promise<void>;
  addPhoto(path: string, photo: GeneratedPhoto): Promise<void>;
  setHook(hook: EngineHook | undefined): void;
  /** Sessions and extractors that were opened and not closed. */
  getOpenHandleCount(): number;
  /** The options of every session, oldest first. */
  sessionOptions: VideoSessionOptions[];
}

type Video = GeneratedPhoto & VideoMetadata & { timestampsMs: number[] };
type MediaFiles = Pick<FileSystem, 'readText' | 'writeText' | 'deletePath'>;

const GREY: Rgb = [128, 128, 128];

function completeVideo(video: GeneratedVideo): Video {
  const frameRate = video.frameRate ?? 30;
  const frameCount = Math.max(1, Math.round((video.durationMs * frameRate) / 1000));
  return {
    rotation: 0,
    codec: 'h264',
    videoBitrate: 1_000_000,
    audioBitrate: video.hasAudio ? 128_000 : 0,
    hasAudio: false,
    timestampsMs: Array.from({ length: frameCount }, (_, index) => (index * 1000) / frameRate),
    ...video,
    frameRate,
  };
}

function fillPixels(target: Uint8Array, size: Size, media: GeneratedPhoto, timestampMs: number) {
  // Jest's sandbox makes every lookup of a global slow.
  const { floor } = Math;
  for (let y = 0, offset = 0; y < size.height; y += 1) {
    const sourceY = floor(((y + 0.5) * media.height) / size.height);
    for (let x = 0; x < size.width; x += 1, offset += 4) {
      const sourceX = floor(((x + 0.5) * media.width) / size.width);
      const color = media.getPixel?.(sourceX, sourceY, timestampMs) ?? GREY;
      target[offset] = color[0];
      target[offset + 1] = color[1];
      target[offset + 2] = color[2];
      target[offset + 3] = 255;
    }
  }
}

export function generateFrame(
  media: GeneratedPhoto,
  size: Size = media,
  timestampMs = 0,
): PixelFrame {
  const pixels = new Uint8Array(getFrameByteCount(size));
  fillPixels(pixels, size, media, timestampMs);
  return { pixels: pixels.buffer, width: size.width, height: size.height, timestampMs };
}

/** A MediaEngine without codecs. An output is lossless, and can be opened like any other video. */
export function createGeneratedMediaEngine(files: MediaFiles): GeneratedMediaEngine {
  const videosByContent = new Map<string, Video>();
  const photosByContent = new Map<string, GeneratedPhoto>();
  const sessionOptions: VideoSessionOptions[] = [];
  let hook: EngineHook | undefined;
  let openHandleCount = 0;

  function addMedia<Media>(registry: Map<string, Media>, path: string, media: Media) {
    const content = `generated media ${videosByContent.size + photosByContent.size}`;
    registry.set(content, media);
    return files.writeText(path, content);
  }

  async function getMedia<Media>(
    operation: EngineOperation,
    registry: Map<string, Media>,
    path: string,
  ): Promise<Media> {
    await hook?.(operation);
    const media = registry.get(await files.readText(path).catch(() => ''));
    if (!media) {
      throw new AppError('unsupportedFile', `${operation} cannot read ${path}`);
    }
    return media;
  }

  async function openBackend(options: VideoSessionOptions): Promise<SessionBackend> {
    const { sourcePath, width, height, outputOptions } = options;
    const video = await getMedia('openVideoSession', videosByContent, sourcePath);
    const writtenFrames = new Map<number, Uint8Array>();
    let frameIndex = -1;
    if (outputOptions) {
      await files.writeText(outputOptions.outputPath, 'unfinished output');
    }
    sessionOptions.push(options);
    openHandleCount += 1;

    function getWrittenPixel(x: number, y: number, timestampMs: number): Rgb {
      const pixels = writtenFrames.get(timestampMs)!;
      const offset = (y * width + x) * 4;
      return [pixels[offset], pixels[offset + 1], pixels[offset + 2]];
    }

    return {
      async advanceFrame() {
        frameIndex += 1;
        await hook?.('readFrame', video.timestampsMs[frameIndex]);
        return video.timestampsMs[frameIndex];
      },
      async copyPixels(target) {
        fillPixels(target, options, video, video.timestampsMs[frameIndex]);
      },
      async encodeFrame(pixels, timestampMs) {
        await hook?.('writeFrame', timestampMs);
        writtenFrames.set(timestampMs, pixels.slice());
      },
      async finishOutput() {
        await hook?.('finishOutput');
        const { outputPath, codec, bitrate, includeAudio } = outputOptions!;
        await addMedia(videosByContent, outputPath, {
          ...video,
          width,
          height,
          codec,
          rotation: 0,
          videoBitrate: bitrate,
          hasAudio: video.hasAudio && includeAudio,
          audioBitrate: includeAudio ? video.audioBitrate : 0,
          getPixel: getWrittenPixel,
        });
      },
      async releaseBackend(isOutputFinished) {
        openHandleCount -= 1;
        if (outputOptions && !isOutputFinished) {
          // closeSession never rejects, even on a file system that refuses the deletion.
          await files.deletePath(outputOptions.outputPath).catch(ignoreError);
        }
      },
    };
  }

  return {
    sessionOptions,
    addVideo: (path, video) => addMedia(videosByContent, path, completeVideo(video)),
    addPhoto: (path, photo) => addMedia(photosByContent, path, photo),
    setHook(nextHook) {
      hook = nextHook;
    },
    getOpenHandleCount: () => openHandleCount,

    async probeVideo(path) {
      const video = await getMedia('probeVideo', videosByContent, path);
      const { getPixel, timestampsMs, ...metadata } = video;
      return metadata;
    },
    async probePhoto(path) {
      const { width, height } = await getMedia('probePhoto', photosByContent, path);
      return { width, height };
    },
    async decodePhoto(path, maxLongSide) {
      const photo = await getMedia('decodePhoto', photosByContent, path);
      return generateFrame(photo, limitSize(photo, maxLongSide));
    },
    async canEncodeHevc() {
      await hook?.('canEncodeHevc');
      return true;
    },
    openVideoSession: options => openCheckedSession(options, () => openBackend(options)),
    async openFrameExtractor(options) {
      const video = await getMedia('openFrameExtractor', videosByContent, options.sourcePath);
      openHandleCount += 1;
      return createCheckedExtractor({
        async extractFrame(timestampMs) {
          await hook?.('extractFrame', timestampMs);
          const shownMs = video.timestampsMs.findLast(ms => ms <= timestampMs + SEEK_TOLERANCE_MS);
          return generateFrame(video, options, shownMs ?? video.timestampsMs[0]);
        },
        async closeExtractor() {
          openHandleCount -= 1;
        },
      });
    },
  };
}
