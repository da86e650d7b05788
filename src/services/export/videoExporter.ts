import { MAX_EXPORT_VIDEO_LONG_SIDE } from '../../config/limits';
import { AppError, throwIfAborted } from '../../domain/errors';
import {
  estimateVideoByteCount,
  getVideoBitrate,
  getVideoOutputSize,
} from '../../domain/exportParameters';
import { clamp, getLongSide } from '../../domain/geometry';
import { createMaskIndex, type MaskIndex } from '../../domain/maskIndex';
import type { Mask } from '../../types/effect';
import type { JobContext } from '../../types/job';
import type { ExportRequest, VideoExporter, VideoSession } from '../interfaces';
import { checkFreeSpace, runFailingClosed } from './exportGuards';
import type { ExportServices } from './exportServices';
import { maskFrameInSteps } from './maskingSteps';
import { verifyVideoOutput, type WrittenSpan } from './videoVerification';

/** The rest is left for finishing and verifying the file. */
const ENCODED_PROGRESS = 0.99;
/** An export skips no frame, whatever its timestamp. */
const ANY_TIMESTAMP_MS = Number.MIN_SAFE_INTEGER;

/**
 * Effects lie within the duration that the container states, and a frame can lie outside it. Such
 * a frame also gets the masks of the nearest end, so that a stroke "to the end" covers it.
 */
function getFrameMasks(maskIndex: MaskIndex, timestampMs: number, durationMs: number): Mask[] {
  const masks = maskIndex.getMasksAt(timestampMs);
  const nearestMs = clamp(timestampMs, 0, durationMs);
  return nearestMs === timestampMs ? masks : masks.concat(maskIndex.getMasksAt(nearestMs));
}

async function maskAllFrames(
  services: ExportServices,
  session: VideoSession,
  { source, effectSet }: ExportRequest,
  job: JobContext,
): Promise<WrittenSpan> {
  const durationMs = source.durationMs ?? 0;
  const maskIndex = createMaskIndex(effectSet);
  let span: WrittenSpan | undefined;
  let frame = await session.readFrame(ANY_TIMESTAMP_MS);
  while (frame) {
    throwIfAborted(job.signal);
    const { timestampMs } = frame;
    const masks = getFrameMasks(maskIndex, timestampMs, durationMs);
    await maskFrameInSteps(services, frame, source, masks, { signal: job.signal });
    await session.writeFrame(frame.pixels);
    throwIfAborted(job.signal);

    span = {
      firstMs: span?.firstMs ?? timestampMs,
      lastMs: timestampMs,
      lastIntervalMs: timestampMs - (span?.lastMs ?? timestampMs),
    };
    job.onProgress(ENCODED_PROGRESS * clamp(timestampMs / durationMs, 0, 1));
    frame = await session.readFrame(ANY_TIMESTAMP_MS);
  }
  if (!span) {
    throw new AppError('unsupportedFile', `${source.sourceUri} has no frame`);
  }
  return span;
}

async function writeVideo(
  services: ExportServices,
  request: ExportRequest,
  job: JobContext,
): Promise<void> {
  const { mediaEngine, fileSystem } = services;
  const { source, outputPath, mode, includeAudio } = request;
  const metadata = await mediaEngine.probeVideo(source.sourceUri);
  await checkFreeSpace(fileSystem, estimateVideoByteCount(metadata, mode, includeAudio));
  const size = getVideoOutputSize(metadata);
  const isHevc =
    metadata.codec === 'hevc' && (await mediaEngine.canEncodeHevc(size.width, size.height));
  throwIfAborted(job.signal);

  const session = await mediaEngine.openVideoSession({
    sourcePath: source.sourceUri,
    startMs: 0,
    ...size,
    outputOptions: {
      outputPath,
      codec: isHevc ? 'hevc' : 'h264',
      bitrate: getVideoBitrate(metadata, mode),
      includeAudio: includeAudio && metadata.hasAudio,
    },
  });
  let span: WrittenSpan;
  try {
    span = await maskAllFrames(services, session, request, job);
    throwIfAborted(job.signal);
    await session.finishOutput();
  } finally {
    await session.closeSession();
  }
  await verifyVideoOutput(mediaEngine, request, metadata, size, span);
}

export function createVideoExporter(services: ExportServices): VideoExporter {
  return {
    async estimateExport(source, { mode, includeAudio }) {
      const metadata = await services.mediaEngine.probeVideo(source.sourceUri);
      return {
        outputSize: getVideoOutputSize(metadata),
        byteCount: estimateVideoByteCount(metadata, mode, includeAudio),
        isScaledDown: getLongSide(metadata) > MAX_EXPORT_VIDEO_LONG_SIDE,
      };
    },
    exportVideo: (request, job) =>
      runFailingClosed(services.fileSystem, request, job, () => writeVideo(services, request, job)),
  };
}
