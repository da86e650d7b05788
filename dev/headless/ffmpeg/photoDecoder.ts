import {
  closeSync,
  existsSync,
  mkdtempSync,
  openSync,
  readFileSync,
  readSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { AppError } from '../../../src/domain/errors';
import { limitSize } from '../../../src/domain/geometry';
import { getFrameByteCount } from '../../../src/domain/pixels';
import type { PhotoMetadata, PixelFrame } from '../../../src/types/media';
import { getClockwiseRotation, runDecodingTool } from './tools';

interface EncodedImage {
  bytes: Buffer;
  inputArguments: string[];
}

/** FFmpeg's own detection trusts the extension, and rejects some JPEGs with a trailing video. */
const IMAGE_FORMATS = [
  { signature: /^\xff\xd8/, demuxer: 'jpeg_pipe' },
  { signature: /^\x89PNG/, demuxer: 'png_pipe' },
  { signature: /^GIF8/, demuxer: 'gif_pipe' },
  { signature: /^RIFF....WEBP/s, demuxer: 'webp_pipe' },
  { signature: /^BM/, demuxer: 'bmp_pipe' },
  { signature: /^....ftyp(heic|heix|mif1|avif)/s, demuxer: 'png_pipe', convertFile: convertHeif },
];
const SIGNATURE_BYTE_COUNT = 12;

/** FFmpeg 5 cannot read HEIF, so libheif converts it to an upright PNG first. */
function convertHeif(path: string): Buffer {
  const directory = mkdtempSync(join(tmpdir(), 'veilcut-heif-'));
  try {
    const pngPath = join(directory, 'photo.png');
    runDecodingTool(path, 'heif-convert', [resolve(path), pngPath]);
    return readFileSync(pngPath);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

function readSignature(path: string): string {
  const signature = Buffer.alloc(SIGNATURE_BYTE_COUNT);
  const descriptor = openSync(path, 'r');
  try {
    readSync(descriptor, signature);
  } finally {
    closeSync(descriptor);
  }
  return signature.toString('latin1');
}

function findImageFormat(path: string) {
  const header = existsSync(path) ? readSignature(path) : '';
  return IMAGE_FORMATS.find(({ signature }) => signature.test(header));
}

export function isPhotoFile(path: string): boolean {
  return findImageFormat(path) !== undefined;
}

function readImage(path: string): EncodedImage {
  const format = findImageFormat(path);
  if (!format) {
    throw new AppError('unsupportedFile', `${path} is not a photo in a known format`);
  }
  return {
    bytes: format.convertFile?.(path) ?? readFileSync(path),
    inputArguments: ['-v', 'error', '-f', format.demuxer, '-i', 'pipe:0'],
  };
}

function probeImage(path: string, { bytes, inputArguments }: EncodedImage): PhotoMetadata {
  const reportArguments = '-of json -show_frames -read_intervals %+#1'.split(' ');
  const report = runDecodingTool(path, 'ffprobe', [...inputArguments, ...reportArguments], bytes);
  const frame = JSON.parse(report.toString()).frames?.[0];
  if (!frame) {
    throw new AppError('unsupportedFile', `${path} holds no picture`);
  }
  const { width, height } = frame;
  const isUpright = getClockwiseRotation(frame.side_data_list) % 180 === 0;
  return isUpright ? { width, height } : { width: height, height: width };
}

function flattenOntoWhite(pixels: Uint8Array): void {
  for (let alphaOffset = 3; alphaOffset < pixels.length; alphaOffset += 4) {
    const alpha = pixels[alphaOffset];
    if (alpha < 255) {
      for (let offset = alphaOffset - 3; offset < alphaOffset; offset += 1) {
        pixels[offset] = Math.round((pixels[offset] * alpha) / 255) + 255 - alpha;
      }
      pixels[alphaOffset] = 255;
    }
  }
}

export function probePhotoFile(path: string): PhotoMetadata {
  return probeImage(path, readImage(path));
}

export function decodePhotoFile(path: string, maxLongSide: number): PixelFrame {
  const image = readImage(path);
  const { width, height } = limitSize(probeImage(path, image), maxLongSide);
  const filters = `scale=${width}:${height}:flags=area+accurate_rnd+full_chroma_int,format=rgba`;
  const outputArguments = `-frames:v 1 -vf ${filters} -f rawvideo pipe:1`.split(' ');
  const decodeArguments = [
    '-xerror',
    '-err_detect',
    'explode',
    ...image.inputArguments,
    ...outputArguments,
  ];
  const pixels = new Uint8Array(runDecodingTool(path, 'ffmpeg', decodeArguments, image.bytes));
  if (pixels.length !== getFrameByteCount({ width, height })) {
    throw new AppError('unsupportedFile', `${path} decodes to ${pixels.length} bytes`);
  }
  flattenOntoWhite(pixels);
  return { pixels: pixels.buffer, width, height, timestampMs: 0 };
}
