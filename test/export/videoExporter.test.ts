import { createVideoExporter } from '../../src/services/export/videoExporter';
import { getColorAt, mapFrames } from '../contract/contractHelpers';
import { createEffectSet, createExportSetup, OUTPUT_PATH, WHITE_VIDEO } from './exportSetup';

async function exportVideo(videoFields = {}, requestFields = {}) {
  const setup = await createExportSetup({ ...WHITE_VIDEO, ...videoFields });
  await createVideoExporter(setup.services).exportVideo(
    { ...setup.request, ...requestFields },
    setup.job,
  );
  return setup;
}

async function mapOutputFrames({ mediaEngine }, mapFrame) {
  const { width, height } = WHITE_VIDEO;
  return mapFrames(
    await mediaEngine.openVideoSession({ sourcePath: OUTPUT_PATH, startMs: 0, width, height }),
    mapFrame,
  );
}

/** The timestamps of the output frames that are masked at `x`, a share of the width. */
async function getMaskedTimestampsMs(setup, x = 0.25) {
  const timestampsMs = await mapOutputFrames(setup, frame =>
    getColorAt(frame, x, 0.5)[0] === 0 ? [frame.timestampMs] : [],
  );
  return timestampsMs.flat();
}

test('masks the frames of the span, both ends included, and no others', async () => {
  const setup = await exportVideo({}, { effectSet: createEffectSet({ startMs: 200, endMs: 400 }) });
  expect(await getMaskedTimestampsMs(setup)).toEqual([200, 300, 400]);
});

test('leaves a switched-off effect out', async () => {
  const setup = await exportVideo({}, { effectSet: createEffectSet({ enabled: false }) });
  expect(await getMaskedTimestampsMs(setup)).toEqual([]);
});

test('positions a moving mask by the timestamp of each frame, and not by its index', async () => {
  const keyframes = [
    { tMs: 0, x: 0, y: 0, w: 0.2, h: 1, confidence: 1 },
    { tMs: 800, x: 0.8, y: 0, w: 0.2, h: 1, confidence: 1 },
  ];
  const setup = await exportVideo(
    { timestampsMs: [0, 20, 40, 400, 900] },
    { effectSet: createEffectSet({}, keyframes) },
  );
  expect(await getMaskedTimestampsMs(setup, 0.5)).toEqual([400]);
});

test('keeps an effect that lasts to the end on frames past the stated duration', async () => {
  const setup = await exportVideo({ timestampsMs: [0, 500, 1000, 1050] });
  expect(await getMaskedTimestampsMs(setup)).toEqual([0, 500, 1000, 1050]);
});

test('accepts a clip that holds its last frame for a long time', async () => {
  const setup = await exportVideo({ timestampsMs: [0, 100] });
  expect(await getMaskedTimestampsMs(setup)).toEqual([0, 100]);
});

test.each([
  { hasAudio: true, includeAudio: true, expected: true },
  { hasAudio: true, includeAudio: false, expected: false },
  { hasAudio: false, includeAudio: true, expected: false },
])(
  'audio in the source $hasAudio and requested $includeAudio gives audio $expected',
  async ({ hasAudio, includeAudio, expected }) => {
    const { mediaEngine } = await exportVideo({ hasAudio }, { includeAudio });
    expect((await mediaEngine.probeVideo(OUTPUT_PATH)).hasAudio).toBe(expected);
  },
);

test.each([
  { codec: 'hevc', canEncodeHevc: true, expected: 'hevc' },
  { codec: 'hevc', canEncodeHevc: false, expected: 'h264' },
  { codec: 'other', canEncodeHevc: true, expected: 'h264' },
])(
  'a $codec source with canEncodeHevc $canEncodeHevc becomes $expected',
  async ({ codec, canEncodeHevc, expected }) => {
    const { services, mediaEngine, request, job } = await createExportSetup({
      ...WHITE_VIDEO,
      codec,
    });
    mediaEngine.canEncodeHevc = async () => canEncodeHevc;
    await createVideoExporter(services).exportVideo(request, job);
    expect((await mediaEngine.probeVideo(OUTPUT_PATH)).codec).toBe(expected);
  },
);

test('encodes Original mode at the bitrate of the source', async () => {
  const { mediaEngine } = await exportVideo({ videoBitrate: 777_000 }, { mode: 'original' });
  expect((await mediaEngine.probeVideo(OUTPUT_PATH)).videoBitrate).toBe(777_000);
});

test('reports rising progress, which reaches 1 only at the end', async () => {
  const { progressValues } = await exportVideo();
  expect(progressValues).toEqual([...progressValues].sort((first, second) => first - second));
  expect(progressValues.indexOf(1)).toBe(progressValues.length - 1);
});

test('closes its session after success', async () => {
  expect((await exportVideo()).mediaEngine.getOpenHandleCount()).toBe(0);
});

test.each([
  { width: 7680, height: 4320, isScaledDown: true },
  { width: 1921, height: 1081, isScaledDown: false },
])(
  'the estimate for $width x $height has isScaledDown $isScaledDown',
  async ({ isScaledDown, ...size }) => {
    const { services, request } = await createExportSetup({ ...WHITE_VIDEO, ...size });
    expect(
      await createVideoExporter(services).estimateExport(request.source, request),
    ).toMatchObject({ isScaledDown });
  },
);
