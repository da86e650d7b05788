import { createPhotoExporter } from '../../src/services/export/photoExporter';
import { decodeJpeg, replaceSurfaceFactory } from '../rendering/renderHelpers';
import {
  createExportSetup,
  expectOnlySourceRemains,
  getLeftAndRightValues,
  OUTPUT_PATH,
  WHITE_PHOTO,
  type ExportSetup,
} from './exportSetup';

describe('photo export', () => {
  let setup: ExportSetup;

  beforeEach(async () => {
    setup = await createExportSetup(WHITE_PHOTO);
  });

  const exportPhoto = () =>
    createPhotoExporter(setup.services).exportPhoto(setup.request, setup.job);
  const readOutput = () => Buffer.from(setup.fileSystem.files.get(OUTPUT_PATH), 'latin1');

  test('writes the masked picture at full size', async () => {
    await exportPhoto();
    const output = decodeJpeg(readOutput().toString('base64'));
    expect(output).toMatchObject({ width: 64, height: 48 });
    expect(getLeftAndRightValues(output)).toEqual([0, 255]);
  });

  test('writes a JPEG of quality 90', async () => {
    await exportPhoto();
    // At quality 90, the standard luminance table starts with 16 * 0.2, rounded.
    const tableOffset = readOutput().indexOf(Buffer.from([0xff, 0xdb])) + 5;
    expect(readOutput()[tableOffset]).toBe(3);
  });

  test('decodes a photo above 50 megapixels at the reduced size of its estimate', async () => {
    setup.request.source = { ...setup.request.source, width: 16_000, height: 12_000 };
    const decodePhoto = jest.spyOn(setup.mediaEngine, 'decodePhoto');
    const estimate = await createPhotoExporter(setup.services).estimateExport(setup.request.source);
    await exportPhoto();
    expect(estimate).toMatchObject({
      isScaledDown: true,
      outputSize: { width: 8164, height: 6123 },
    });
    expect(decodePhoto).toHaveBeenCalledWith(expect.any(String), 8164);
  });

  test('is blocked by free space below twice the estimate', async () => {
    const { byteCount } = await createPhotoExporter(setup.services).estimateExport(
      setup.request.source,
    );
    setup.fileSystem.setFreeByteCount(2 * byteCount - 1);
    await expect(exportPhoto()).rejects.toMatchObject({ code: 'diskFull' });
    expectOnlySourceRemains(setup);
  });

  test('deletes the partial file if the disk fills during the write', async () => {
    setup.fileSystem.setHook(operation => {
      if (operation === 'writeBase64') {
        setup.fileSystem.setFreeByteCount(0);
      }
    });
    await expect(exportPhoto()).rejects.toMatchObject({ code: 'diskFull' });
    expectOnlySourceRemains(setup);
  });

  test('deletes a file that was silently cut short', async () => {
    const { writeBase64 } = setup.fileSystem;
    setup.fileSystem.writeBase64 = (path, base64) => writeBase64(path, base64.slice(0, 400));
    await expect(exportPhoto()).rejects.toMatchObject({ code: 'outputInvalid' });
    expectOnlySourceRemains(setup);
  });

  test('writes nothing after a renderer error', async () => {
    setup.services.skia = replaceSurfaceFactory(() => null);
    await expect(exportPhoto()).rejects.toMatchObject({ code: 'renderFailed' });
    expectOnlySourceRemains(setup);
  });

  test('deletes the file after a cancel during the write', async () => {
    setup.fileSystem.setHook(operation => {
      if (operation === 'writeBase64') {
        setup.controller.abort();
      }
    });
    await expect(exportPhoto()).rejects.toThrow('aborted');
    expectOnlySourceRemains(setup);
  });

  test('can be cancelled between the tiles of a large mask', async () => {
    setup = await createExportSetup({ ...WHITE_PHOTO, width: 6000, height: 8 });
    const { Surface } = setup.services.skia.Skia;
    let tileCount = 0;
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => tileCount * 100);
    setup.services.skia = replaceSurfaceFactory((width, height) => {
      tileCount += 1;
      return Surface.Make(width, height);
    });
    setup.services.yieldToEventLoop = async () => setup.controller.abort();

    await expect(exportPhoto().finally(() => clock.mockRestore())).rejects.toThrow('aborted');
    expect(tileCount).toBe(1);
  });
});
