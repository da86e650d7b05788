import { expect, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { appendFileSync, readFileSync, renameSync, statSync, truncateSync } from 'node:fs';
import { getColorAt } from '../../test/contract/contractHelpers';
import {
  decodeFrames,
  probeStreams,
  readMetadataTags,
  runExiftool,
  runFfmpeg,
} from './support/ffmpegTools';
import {
  createEffects,
  expectFailure,
  exportMedia,
  getExportArguments,
  getTestPath,
} from './support/headlessRunner';
import {
  createPhoto,
  createVideo,
  expectMaskedPicture,
  getPictureSource,
} from './support/testPicture';

/** For each EXIF orientation from 1 to 8, the filter that turns the upright picture into the stored one. */
const STORING_FILTERS = [
  'null',
  'hflip',
  'hflip,vflip',
  'vflip',
  'transpose=cclock_flip',
  'transpose=cclock',
  'transpose=clock_flip',
  'transpose=clock',
];

STORING_FILTERS.forEach((filter, index) => {
  test(`a photo with EXIF orientation ${index + 1} exports upright`, () => {
    const path = createPhoto('source.jpg', `${getPictureSource()},${filter}`);
    runExiftool`-overwrite_original -n ${`-Orientation=${index + 1}`} ${path}`;

    const frames = decodeFrames(exportMedia(path));

    expect(frames).toMatchObject([{ width: 320, height: 240 }]);
    expectMaskedPicture(frames);
  });
});

test('HEIC content in a .jpg file exports as a real JPEG', () => {
  execFileSync('heif-enc', ['-o', getTestPath('source.heic'), createPhoto('source.png')]);
  renameSync(getTestPath('source.heic'), getTestPath('source.jpg'));

  const outputPath = exportMedia(getTestPath('source.jpg'));

  expect(readMetadataTags(outputPath).FileType).toBe('JPEG');
  expectMaskedPicture(decodeFrames(outputPath));
});

test('an export holds no location, device, date or thumbnail', () => {
  const path = createPhoto();
  runExiftool`-overwrite_original -GPSLatitude=48.85 -GPSLongitude=2.29 -Make=Maker -Model=Phone
    ${'-DateTimeOriginal=2020:01:02 03:04:05'} ${`-ThumbnailImage<=${createPhoto('thumbnail.jpg')}`} ${path}`;
  const getPrivateTags = (file: string) =>
    ['GPSLatitude', 'Make', 'Model', 'DateTimeOriginal', 'ThumbnailImage'].filter(
      tag => tag in readMetadataTags(file),
    );

  expect(getPrivateTags(path)).toHaveLength(5);
  expect(getPrivateTags(exportMedia(path))).toEqual([]);
});

test('the export of a motion photo ends with its picture', () => {
  const path = createPhoto();
  appendFileSync(path, readFileSync(createVideo()));

  const output = readFileSync(exportMedia(path));

  expect(output.includes('ftyp')).toBe(false);
  expect(output.subarray(-2).toString('hex')).toBe('ffd9');
});

test('colour hidden under transparency shows neither inside nor outside a mask', () => {
  const path = createPhoto(
    'source.png',
    `${getPictureSource()},format=rgba,colorchannelmixer=aa=0`,
  );
  const box = { x: 0, y: 0, w: 0.25, h: 1 };

  const [frame] = decodeFrames(exportMedia(path, createEffects({ style: 'mosaic' }, box)));

  expect(
    Math.min(...getColorAt(frame, 0.1, 0.25), ...getColorAt(frame, 0.4, 0.25)),
  ).toBeGreaterThan(250);
});

for (const { size, width, height } of [
  { size: '321x241', width: 321, height: 241 },
  { size: '8000x6000', width: 8000, height: 6000 },
  { size: '9000x6000', width: 8660, height: 5773 },
]) {
  test(`a ${size} photo exports at ${width}x${height}`, () => {
    const outputPath = exportMedia(
      createPhoto('source.jpg', `${getPictureSource()},scale=${size}:flags=neighbor`),
    );

    expect(probeStreams(outputPath)).toMatchObject([{ width, height }]);
    runFfmpeg`-i ${outputPath} -vf scale=320:240 ${getTestPath('reduced.png')}`;
    expectMaskedPicture(decodeFrames(getTestPath('reduced.png')));
  });
}

test('a photo whose name has spaces, % and another script exports', () => {
  const path = getTestPath('写真 100% %03d.jpg');
  renameSync(createPhoto(), path);
  expectMaskedPicture(decodeFrames(exportMedia(path)));
});

for (const name of ['source.jpg', 'source.png']) {
  test(`a truncated ${name} is refused`, () => {
    const path = createPhoto(name, 'testsrc2=s=640x480');
    truncateSync(path, Math.floor(statSync(path).size / 2));
    expectFailure(getExportArguments(path), 'unsupportedFile');
  });
}
