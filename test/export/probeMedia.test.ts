import { AppError } from '../../src/domain/errors';
import { probeMedia } from '../../src/services/probeMedia';
import {
  createExportSetup,
  expectOnlySourceRemains,
  SOURCE_PATH,
  WHITE_PHOTO,
  WHITE_VIDEO,
} from './exportSetup';

test('a recording that overruns ten minutes by a few frames opens', async () => {
  const { request } = await createExportSetup({ ...WHITE_VIDEO, durationMs: 600_166.7 });
  expect(request.source.durationMs).toBe(600_167);
});

test.each([
  [
    'a video of ten minutes and one second',
    { ...WHITE_VIDEO, durationMs: 601_000 },
    'videoTooLong',
  ],
  ['a video above 8K', { ...WHITE_VIDEO, width: 8200 }, 'mediaTooLarge'],
  [
    'a photo above 250 megapixels',
    { ...WHITE_PHOTO, width: 20_000, height: 13_000 },
    'mediaTooLarge',
  ],
  ['a video without a duration', { ...WHITE_VIDEO, durationMs: 0 }, 'unsupportedFile'],
  ['a video without a frame rate', { ...WHITE_VIDEO, frameRate: NaN }, 'unsupportedFile'],
  ['a photo without pixels', { ...WHITE_PHOTO, width: 0 }, 'unsupportedFile'],
])('%s is refused', async (_, media, code) => {
  await expect(createExportSetup(media)).rejects.toMatchObject({ code });
});

test.each([
  ['video', WHITE_VIDEO, 'extractFrame'],
  ['photo', WHITE_PHOTO, 'decodePhoto'],
] as const)(
  'a %s with a whole header and damaged content is refused',
  async (mediaType, media, failingOperation) => {
    const setup = await createExportSetup(media);
    setup.mediaEngine.setHook(operation => {
      if (operation === failingOperation) {
        throw new AppError('unsupportedFile', 'Injected');
      }
    });
    await expect(
      probeMedia(setup.mediaEngine, { path: SOURCE_PATH, mediaType }),
    ).rejects.toMatchObject({ code: 'unsupportedFile' });
    expectOnlySourceRemains(setup);
  },
);
