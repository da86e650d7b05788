import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { createFfmpegMediaEngine } from '../../dev/headless/ffmpegMediaEngine';
import { getBoxAt } from '../../src/domain/keyframes';
import { createObjectTracker } from '../../src/services/analysis/objectTracker';
import { probeMedia } from '../../src/services/probeMedia';
import { readStillFrame } from '../../src/services/stillFrames';
import type { EffectSet } from '../../src/types/effect';
import { getColorAt } from '../../test/contract/contractHelpers';
import { decodeFrames, runFfmpeg } from './support/ffmpegTools';
import { exportMedia, getTestPath, runHeadless, writeJson } from './support/headlessRunner';
import { createPhoto, createVideo, getColorName } from './support/testPicture';

function runAnalysis(...args: string[]): EffectSet {
  runHeadless(...args, '--output', getTestPath('analysis.json'));
  return JSON.parse(readFileSync(getTestPath('analysis.json'), 'utf8'));
}

function detectFaces(mediaPath: string, detections: number[][][], ...options: string[]): EffectSet {
  const recordingPath = writeJson('detections.json', {
    width: 320,
    height: 240,
    fps: 10,
    detections,
  });
  return runAnalysis('detect-faces', mediaPath, '--detections', recordingPath, ...options);
}

test.describe('detect-faces', () => {
  /** Two faces on the edges of the red quarter, on all ten frames. */
  const getTwoFaces = (secondConfidence: number) =>
    Array(10).fill([
      [20, 100, 40, 40, 0.9],
      [140, 20, 40, 40, secondConfidence],
    ]);

  test('gives effects that export with one person uncovered', () => {
    const path = createVideo();
    const effectSet = detectFaces(path, getTwoFaces(0.9));
    effectSet.effects = effectSet.effects.map(effect => ({
      ...effect,
      style: 'solid',
      enabled: effect.label === 'Face 2',
    }));

    const frames = decodeFrames(exportMedia(path, effectSet));

    const faceColors = frames.map(frame => [
      getColorName(frame, 0.125, 0.45),
      getColorName(frame, 0.47, 0.17),
    ]);
    expect(faceColors).toEqual(Array(10).fill(['red', 'black']));
  });

  test('--min-confidence drops weaker detections', () => {
    expect(
      detectFaces(createVideo(), getTwoFaces(0.7), '--min-confidence', '0.8').effects,
    ).toHaveLength(1);
  });

  test('--constant-confidence lets a weak detection start a track', () => {
    expect(
      detectFaces(createVideo(), getTwoFaces(0.21), '--constant-confidence').effects,
    ).toHaveLength(2);
  });

  test('a face that fills a photo is covered with a solid fill at the defaults', () => {
    const path = createPhoto();
    const [frame] = decodeFrames(exportMedia(path, detectFaces(path, [[[60, 20, 200, 200, 0.9]]])));
    expect([getColorName(frame, 0.19, 0.09), getColorName(frame, 0.81, 0.91)]).toEqual([
      'black',
      'black',
    ]);
  });
});

test('track-target grows the mask with an approaching plate', () => {
  const path = getTestPath('source.mp4');
  const plateWidth = '60*pow(6,t/3)';
  const filters = `[1]scale=w='${plateWidth}':h='${plateWidth}/3':eval=frame[plate];[0][plate]overlay=(W-w)/2:(H-h)/2`;
  runFfmpeg`-f lavfi -i color=c=gray:s=640x360:d=3:r=30 -f lavfi -i testsrc=s=360x120:d=3:r=30 -filter_complex ${filters} ${path}`;

  const { tracks } = runAnalysis(
    'track-target',
    path,
    '--box',
    [290 / 640, 170 / 360, 60 / 640, 20 / 360].join(),
  );

  for (const seconds of [0, 1, 2, 2.9]) {
    const widthRatio =
      (getBoxAt(tracks[0].keyframes, seconds * 1000).w * 640) / (60 * 6 ** (seconds / 3));
    expect(widthRatio).toBeGreaterThan(1);
    expect(widthRatio).toBeLessThan(1.8);
  }
});

test.describe('a clip with one sync frame', () => {
  const mediaEngine = createFfmpegMediaEngine();

  /** Only frame 210, at 7 s, has a white corner. */
  function createLongGopVideo() {
    const source =
      "testsrc2=s=320x180:d=8:r=30,drawbox=w=32:h=32:c=black:t=fill,drawbox=w=32:h=32:c=white:t=fill:enable='eq(n,210)'";
    runFfmpeg`-f lavfi -i ${source} -g 1000 -sc_threshold 0 -preset veryfast ${getTestPath('source.mp4')}`;
    return probeMedia(mediaEngine, { path: getTestPath('source.mp4'), mediaType: 'video' });
  }

  test('shows frame 210 after a seek to 7 s', async () => {
    const frame = await readStillFrame(mediaEngine, await createLongGopVideo(), 320, 7000);
    expect(frame.timestampMs).toBe(7000);
    expect(getColorAt(frame, 0.05, 0.08)[0]).toBeGreaterThan(200);
  });

  test('is tracked from the frame at 7 s', async () => {
    const source = await createLongGopVideo();
    const box = { x: 0.4, y: 0.4, w: 0.2, h: 0.2 };

    const { startMs } = await createObjectTracker({
      mediaEngine,
      yieldToEventLoop: async () => {},
    }).trackObject(
      { source, timestampMs: 7000, box, marginRatio: 0.1, direction: 'forward' },
      { signal: { aborted: false }, onProgress: () => {} },
    );

    expect(startMs).toBe(7000);
  });
});
