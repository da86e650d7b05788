import { AppError, throwIfAborted } from '../../domain/errors';
import {
  estimatePhotoByteCount,
  getPhotoOutputSize,
  PHOTO_JPEG_QUALITY,
} from '../../domain/exportParameters';
import { getLongSide } from '../../domain/geometry';
import { createMaskIndex } from '../../domain/maskIndex';
import { encodeFrameAsJpeg } from '../../rendering/jpeg';
import type { JobContext } from '../../types/job';
import type { SourceMedia } from '../../types/project';
import type { ExportEstimate, ExportRequest, PhotoExporter } from '../interfaces';
import { checkFreeSpace, runFailingClosed } from './exportGuards';
import type { ExportFileSystem, ExportServices } from './exportServices';
import { maskFrameInSteps } from './maskingSteps';

const DECODED_PROGRESS = 0.3;
const MASKED_PROGRESS = 0.6;

function getEstimate(source: SourceMedia): ExportEstimate {
  const outputSize = getPhotoOutputSize(source);
  return {
    outputSize,
    byteCount: estimatePhotoByteCount(source),
    isScaledDown: getLongSide(outputSize) < getLongSide(source),
  };
}

function getDecodedByteCount(base64: string): number {
  return Math.floor((base64.length * 3) / 4) - (base64.slice(-2).split('=').length - 1);
}

/** The full-size pixels live only within this call: the frame, and Skia's copy for the encoder. */
async function renderPhoto(
  services: ExportServices,
  { source, effectSet }: ExportRequest,
  job: JobContext,
): Promise<string> {
  const maxLongSide = getLongSide(getPhotoOutputSize(source));
  const frame = await services.mediaEngine.decodePhoto(source.sourceUri, maxLongSide);
  throwIfAborted(job.signal);
  job.onProgress(DECODED_PROGRESS);

  await maskFrameInSteps(services, frame, source, createMaskIndex(effectSet).getMasksAt(0), {
    signal: job.signal,
    onProgress: share =>
      job.onProgress(DECODED_PROGRESS + share * (MASKED_PROGRESS - DECODED_PROGRESS)),
  });
  job.onProgress(MASKED_PROGRESS);
  // Skia encodes in one call, so this is the last chance to show progress and to cancel early.
  await services.yieldToEventLoop();
  throwIfAborted(job.signal);
  return encodeFrameAsJpeg(services.skia, frame, PHOTO_JPEG_QUALITY);
}

async function verifyOutput(
  fileSystem: ExportFileSystem,
  outputPath: string,
  base64: string,
): Promise<void> {
  const byteCount = await fileSystem.getByteCount(outputPath);
  const expectedByteCount = getDecodedByteCount(base64);
  if (byteCount !== expectedByteCount) {
    throw new AppError(
      'outputInvalid',
      `The output has ${byteCount} of ${expectedByteCount} bytes`,
    );
  }
}

export function createPhotoExporter(services: ExportServices): PhotoExporter {
  const { fileSystem } = services;
  return {
    estimateExport: async source => getEstimate(source),
    exportPhoto: (request, job) =>
      runFailingClosed(fileSystem, request, job, async () => {
        await checkFreeSpace(fileSystem, estimatePhotoByteCount(request.source));
        const base64 = await renderPhoto(services, request, job);
        throwIfAborted(job.signal);
        await fileSystem.writeBase64(request.outputPath, base64);
        await verifyOutput(fileSystem, request.outputPath, base64);
      }),
  };
}
