import { expect, test } from '@playwright/test';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { runFfmpeg } from './support/ffmpegTools';
import {
  createEffects,
  expectFailure,
  getExportArguments,
  getTestPath,
  MASK_BOX,
  ROOT_DIRECTORY,
  RUNNER_ARGUMENTS,
  writeJson,
} from './support/headlessRunner';
import { createPhoto, createVideo, getPictureSource } from './support/testPicture';

test('the npm script reports an unknown command in one line', () => {
  const result = spawnSync('npm', ['run', '-s', 'headless', '--', 'blur'], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
  expect(result).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^error: .*"blur".*\n$/),
  });
});

for (const [description, effects, expectedText] of [
  ['an unknown style', createEffects({ style: 'pixel' }), 'effects[0].style'],
  ['an effect without a track', { ...createEffects(), tracks: [] }, 'do not match'],
  ['a box in pixels', createEffects({}, { x: 100, y: 50, w: 40, h: 40 }), 'outside the frame'],
  ['a box of no size', createEffects({}, { ...MASK_BOX, w: 0 }), 'tracks[0]'],
  ['an effect after the end', createEffects({ startMs: 5000 }), 'startMs 5000'],
] as const) {
  test(`effects with ${description} are refused`, () => {
    expectFailure(getExportArguments(createPhoto(), effects), expectedText);
  });
}

for (const box of ['0.1,0.1,0.2', '100,50,40,40', '0.1,0.1,-0.2,0.5']) {
  test(`--box ${box} is refused`, () => {
    expectFailure(
      ['track-target', createVideo(), '--box', box, '--output', getTestPath('out.json')],
      '--box',
    );
  });
}

test('detections of a clip with another shape are refused', () => {
  const recordingPath = writeJson('detections.json', {
    width: 240,
    height: 320,
    fps: 10,
    detections: [],
  });
  expectFailure(
    [
      'detect-faces',
      createVideo(),
      '--detections',
      recordingPath,
      '--output',
      getTestPath('out.json'),
    ],
    '240x320',
  );
});

test('a missing media file is named', () => {
  expectFailure(getExportArguments(getTestPath('missing.mp4')), 'missing.mp4 is not a file');
});

test('the input is never the output, even through a link', () => {
  const path = createPhoto();
  const content = readFileSync(path);
  symlinkSync(path, getTestPath('link.jpg'));

  expectFailure(
    getExportArguments(getTestPath('link.jpg'), createEffects(), path),
    'would overwrite',
  );

  expect(readFileSync(path)).toEqual(content);
});

test('damage in the middle of a clip fails the export and keeps an existing output', () => {
  const path = getTestPath('source.mp4');
  runFfmpeg`-f lavfi -i testsrc2=d=8 -g 25 -preset ultrafast ${path}`;
  const content = readFileSync(path);
  writeFileSync(
    path,
    content.fill(0xff, Math.floor(content.length * 0.3), Math.floor(content.length * 0.35)),
  );
  writeFileSync(getTestPath('export'), 'earlier export');

  expectFailure(getExportArguments(path), 'unsupportedFile');

  expect(readFileSync(getTestPath('export'), 'utf8')).toBe('earlier export');
});

test('an interrupt during an export leaves no file', async () => {
  const path = getTestPath('source.mp4');
  runFfmpeg`-f lavfi -i ${getPictureSource('320x240', 120, 30)} -preset ultrafast ${path}`;
  const child = spawn(process.execPath, [...RUNNER_ARGUMENTS, ...getExportArguments(path)], {
    cwd: ROOT_DIRECTORY,
  });
  const exit = once(child, 'exit');
  const hasPartialOutput = () =>
    readdirSync(getTestPath('')).some(name => existsSync(getTestPath(`${name}/output`)));
  await expect.poll(hasPartialOutput, { intervals: [20], timeout: 60_000 }).toBe(true);

  child.kill('SIGINT');

  expect(await exit).toEqual([1, null]);
  expect(readdirSync(getTestPath('')).sort()).toEqual(['effects.json', 'source.mp4']);
});
