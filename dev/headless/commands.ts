import { writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { DEFAULT_SETTINGS } from '../../src/config/defaultSettings';
import { createId } from '../../src/domain/createId';
import { addTrackedEffects, EMPTY_EFFECT_SET } from '../../src/domain/effectCreation';
import { getDefaultAppearance } from '../../src/domain/effectRules';
import { throwIfAborted } from '../../src/domain/errors';
import { exportModeSchema } from '../../src/domain/projectFileSchema';
import { createFaceAnalyzer } from '../../src/services/analysis/faceAnalyzer';
import { createObjectTracker } from '../../src/services/analysis/objectTracker';
import { createPhotoExporter } from '../../src/services/export/photoExporter';
import { createVideoExporter } from '../../src/services/export/videoExporter';
import { DISCARDED_FRAME_LONG_SIDE, readStillFrame } from '../../src/services/stillFrames';
import type { TrackingResult } from '../../src/types/effect';
import type { JobContext } from '../../src/types/job';
import type { SourceMedia } from '../../src/types/project';
import { createRecordedFaceDetector } from '../recordedFaceDetector';
import { parseBox, parseCommand, parseConfidence, requireOption } from './commandLine';
import { createFfmpegMediaEngine } from './ffmpegMediaEngine';
import { readEffectSet, readRecording, readSourceMedia } from './inputFiles';
import { createNodeFileSystem } from './nodeFileSystem';
import { loadNodeSkia } from './nodeSkia';
import { writeOutputFile } from './outputFile';

const STRING_OPTION = { type: 'string' } as const;
const FLAG_OPTION = { type: 'boolean' } as const;

function createServices() {
  return { mediaEngine: createFfmpegMediaEngine(), yieldToEventLoop: () => setImmediate() };
}

/** Writes the effects that the app would add with the settings of a new install. */
function writeEffects(
  path: string,
  source: SourceMedia,
  kind: 'face' | 'target',
  results: TrackingResult[],
) {
  const effectSet = addTrackedEffects(EMPTY_EFFECT_SET, kind, results, {
    project: { ...source, id: createId() },
    appearance: getDefaultAppearance(DEFAULT_SETTINGS),
  });
  return writeFile(path, `${JSON.stringify(effectSet, null, 2)}\n`);
}

export async function detectFaces(args: string[], job: JobContext): Promise<void> {
  const { mediaPath, values } = parseCommand(args, {
    detections: STRING_OPTION,
    'min-confidence': STRING_OPTION,
    'constant-confidence': FLAG_OPTION,
    output: STRING_OPTION,
  });
  const detectionsPath = requireOption('detections', values.detections);
  const outputPath = requireOption('output', values.output);
  const replayOptions = {
    minConfidence: parseConfidence(values['min-confidence'] ?? '0'),
    hasConstantConfidence: values['constant-confidence'],
  };

  await writeOutputFile(outputPath, [mediaPath, detectionsPath], async temporaryPath => {
    const services = createServices();
    const source = await readSourceMedia(services.mediaEngine, mediaPath);
    const faceDetector = createRecordedFaceDetector(
      readRecording(detectionsPath, source),
      replayOptions,
    );
    const results = await createFaceAnalyzer({ ...services, faceDetector }).analyzeFaces(
      source,
      job,
    );
    throwIfAborted(job.signal);
    await writeEffects(temporaryPath, source, 'face', results);
  });
}

export async function trackTarget(args: string[], job: JobContext): Promise<void> {
  const { mediaPath, values } = parseCommand(args, { box: STRING_OPTION, output: STRING_OPTION });
  const box = parseBox(requireOption('box', values.box));
  const outputPath = requireOption('output', values.output);

  await writeOutputFile(outputPath, [mediaPath], async temporaryPath => {
    const services = createServices();
    const source = await readSourceMedia(services.mediaEngine, mediaPath);
    if (source.mediaType !== 'video') {
      throw new Error(`track-target needs a video, and ${mediaPath} is a photo`);
    }
    const { timestampMs } = await readStillFrame(
      services.mediaEngine,
      source,
      DISCARDED_FRAME_LONG_SIDE,
      0,
    );
    const result = await createObjectTracker(services).trackObject(
      { source, timestampMs, box, kind: 'target', direction: 'forward' },
      job,
    );
    throwIfAborted(job.signal);
    await writeEffects(temporaryPath, source, 'target', [result]);
  });
}

export async function exportMedia(args: string[], job: JobContext): Promise<void> {
  const { mediaPath, values } = parseCommand(args, {
    effects: STRING_OPTION,
    mode: STRING_OPTION,
    mute: FLAG_OPTION,
    output: STRING_OPTION,
  });
  const effectsPath = requireOption('effects', values.effects);
  const outputPath = requireOption('output', values.output);
  const mode = exportModeSchema.safeParse(values.mode ?? DEFAULT_SETTINGS.exportMode).data;
  if (!mode) {
    throw new Error(`--mode is "${values.mode}", expected smart or original`);
  }

  await writeOutputFile(outputPath, [mediaPath, effectsPath], async temporaryPath => {
    const services = {
      ...createServices(),
      skia: await loadNodeSkia(),
      fileSystem: createNodeFileSystem(dirname(temporaryPath)),
    };
    const source = await readSourceMedia(services.mediaEngine, mediaPath);
    const effectSet = readEffectSet(effectsPath, source);
    const request = {
      source,
      effectSet,
      mode,
      includeAudio: !values.mute,
      outputPath: temporaryPath,
    };
    await (source.mediaType === 'photo'
      ? createPhotoExporter(services).exportPhoto(request, job)
      : createVideoExporter(services).exportVideo(request, job));
  });
}
