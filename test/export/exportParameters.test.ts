import {
  estimateVideoByteCount,
  getPhotoOutputSize,
  getVideoBitrate,
  getVideoOutputSize,
} from '../../src/domain/exportParameters';

const PHONE_CLIP = {
  width: 1920,
  height: 1080,
  rotation: 0,
  durationMs: 20_000,
  frameRate: 30,
  codec: 'h264' as const,
  videoBitrate: 17_000_000,
  audioBitrate: 128_000,
  hasAudio: true,
};

test.each([
  [1920, 1080, 1920, 1080],
  [641, 361, 640, 360],
  [4320, 7680, 2160, 3840],
  [4096, 2160, 3840, 2024],
  [1, 1, 2, 2],
])('a %ix%i video exports at %ix%i', (width, height, expectedWidth, expectedHeight) => {
  expect(getVideoOutputSize({ width, height })).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});

test.each([
  [8000, 6000, 8000, 6000],
  [10_000, 5000, 10_000, 5000],
  [12_240, 16_320, 6123, 8164],
  [100_000, 100, 65_500, 66],
])('a %ix%i photo exports at %ix%i', (width, height, expectedWidth, expectedHeight) => {
  expect(getPhotoOutputSize({ width, height })).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});

test('Smart mode spends 0.07 bits a pixel', () => {
  expect(getVideoBitrate(PHONE_CLIP, 'smart')).toBe(4_354_560);
});

test('Smart mode counts the pixels of the output, not those of a larger source', () => {
  const clip = { ...PHONE_CLIP, width: 7680, height: 4320, videoBitrate: 80_000_000 };
  expect(getVideoBitrate(clip, 'smart')).toBe(4 * 4_354_560);
});

test('Smart mode stays below the bitrate of a small source', () => {
  expect(getVideoBitrate({ ...PHONE_CLIP, videoBitrate: 100_000 }, 'smart')).toBe(90_000);
});

test('a source that states no bitrate gets the Smart bitrate in Original mode', () => {
  expect(getVideoBitrate({ ...PHONE_CLIP, videoBitrate: 0 }, 'original')).toBe(4_354_560);
});

test('removing the sound takes its bytes off the estimate', () => {
  const [withAudio, withoutAudio] = [true, false].map(includeAudio =>
    estimateVideoByteCount(PHONE_CLIP, 'smart', includeAudio),
  );
  expect(withAudio - withoutAudio).toBe((128_000 / 8) * 20);
});
