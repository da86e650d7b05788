import { createThumbnailRenderer } from '../../src/services/thumbnailRenderer';
import { decodeJpeg } from '../rendering/renderHelpers';
import {
  createExportSetup,
  expectOnlySourceRemains,
  getLeftAndRightValues,
  WHITE_PHOTO,
  WHITE_VIDEO,
} from './exportSetup';

test.each([
  ['photo', WHITE_PHOTO],
  ['video', WHITE_VIDEO],
])('the thumbnail of a %s shows the masked picture', async (_, media) => {
  const setup = await createExportSetup(media);
  const { source, effectSet } = setup.request;
  const base64 = await createThumbnailRenderer(setup.services).renderProjectThumbnail(
    source,
    effectSet,
  );
  expect(getLeftAndRightValues(decodeJpeg(base64))).toEqual([0, 255]);
  expectOnlySourceRemains(setup);
});
