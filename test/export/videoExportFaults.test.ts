import { AppError } from '../../src/domain/errors';
import { createVideoExporter } from '../../src/services/export/videoExporter';
import { replaceSurfaceFactory } from '../rendering/renderHelpers';
import {
  createExportSetup,
  expectOnlySourceRemains,
  OUTPUT_PATH,
  SOURCE_PATH,
  WHITE_VIDEO,
  type ExportSetup,
} from './exportSetup';

let setup: ExportSetup;

beforeEach(async () => {
  setup = await createExportSetup(WHITE_VIDEO);
});

function exportVideo(requestFields = {}) {
  return createVideoExporter(setup.services).exportVideo(
    { ...setup.request, ...requestFields },
    setup.job,
  );
}

function runDuringOperation(
  operation: string,
  timestampMs: number | undefined,
  action: () => void,
) {
  setup.mediaEngine.setHook((currentOperation, currentMs) => {
    if (currentOperation === operation && currentMs === timestampMs) {
      action();
    }
  });
}

function recordWrittenTimestampsMs(): number[] {
  const timestampsMs = [];
  setup.mediaEngine.setHook((operation, timestampMs) => {
    if (operation === 'writeFrame') {
      timestampsMs.push(timestampMs);
    }
  });
  return timestampsMs;
}

describe.each([
  ['probeVideo', undefined, 'unsupportedFile'],
  ['openVideoSession', undefined, 'decoderUnavailable'],
  ['readFrame', 500, 'unsupportedFile'],
  ['writeFrame', 500, 'diskFull'],
  ['finishOutput', undefined, 'interrupted'],
] as const)('during %s', (operation, timestampMs, code) => {
  test(`${code} is reported and leaves no output`, async () => {
    runDuringOperation(operation, timestampMs, () => {
      throw new AppError(code, 'Injected');
    });
    await expect(exportVideo()).rejects.toMatchObject({ code });
    expectOnlySourceRemains(setup);
  });

  test('a cancel leaves no output', async () => {
    runDuringOperation(operation, timestampMs, () => setup.controller.abort());
    await expect(exportVideo()).rejects.toThrow('aborted');
    expectOnlySourceRemains(setup);
  });
});

test('a frame that the renderer fails on never reaches the encoder', async () => {
  const writtenTimestampsMs = recordWrittenTimestampsMs();
  const { Surface } = setup.services.skia.Skia;
  setup.services.skia = replaceSurfaceFactory((width, height) =>
    writtenTimestampsMs.length < 3 ? Surface.Make(width, height) : null,
  );

  await expect(exportVideo()).rejects.toMatchObject({ code: 'renderFailed' });

  expect(writtenTimestampsMs).toEqual([0, 100, 200]);
  expectOnlySourceRemains(setup);
});

describe('free space', () => {
  async function setFreeSpaceToTwiceTheEstimate(offset: number) {
    const { source } = setup.request;
    const { byteCount } = await createVideoExporter(setup.services).estimateExport(
      source,
      setup.request,
    );
    setup.fileSystem.setFreeByteCount(2 * byteCount + offset);
  }

  test('below twice the estimate blocks the export before it starts', async () => {
    await setFreeSpaceToTwiceTheEstimate(-1);
    await expect(exportVideo()).rejects.toMatchObject({ code: 'diskFull' });
    expect(setup.mediaEngine.sessionOptions).toEqual([]);
  });

  test('of twice the estimate is enough', async () => {
    await setFreeSpaceToTwiceTheEstimate(0);
    await exportVideo();
    expect(await setup.fileSystem.exists(OUTPUT_PATH)).toBe(true);
  });
});

test.each([
  ['is too short', { durationMs: 500 }],
  ['is too long', { durationMs: 2000 }],
  ['lost its audio', { hasAudio: false }],
  ['has another size', { width: 32 }],
])('an output that %s is deleted', async (_, outputFields) => {
  const { probeVideo } = setup.mediaEngine;
  setup.mediaEngine.probeVideo = async path => ({
    ...(await probeVideo(path)),
    ...(path === OUTPUT_PATH && outputFields),
  });
  await expect(exportVideo()).rejects.toMatchObject({ code: 'outputInvalid' });
  expectOnlySourceRemains(setup);
});

test('a decoder that silently ends early fails the export', async () => {
  const { openVideoSession } = setup.mediaEngine;
  await setup.mediaEngine.addVideo('/first-half', {
    ...WHITE_VIDEO,
    timestampsMs: [0, 100, 200, 300, 400],
  });
  setup.mediaEngine.openVideoSession = options =>
    openVideoSession({ ...options, sourcePath: '/first-half' });

  await expect(exportVideo()).rejects.toMatchObject({ code: 'outputInvalid' });
  expect(await setup.fileSystem.exists(OUTPUT_PATH)).toBe(false);
});

test('a deleted source is reported as mediaMissing', async () => {
  await setup.fileSystem.deletePath(SOURCE_PATH);
  await expect(exportVideo()).rejects.toMatchObject({ code: 'mediaMissing' });
});

test('an output path that is the source is refused, and the source is kept', async () => {
  await expect(exportVideo({ outputPath: SOURCE_PATH })).rejects.toThrow('is the source');
  expectOnlySourceRemains(setup);
});
