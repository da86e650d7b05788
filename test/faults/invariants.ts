import { getProjectId } from '../../src/services/storage/storageLayout';
import { selectIsJobRunning } from '../../src/store/selectors';
import { getLabels, listPaths } from '../store/testApp';
import type { World } from './faultWorld';
import { CLIP, LONG_STROKE_Y, SECRET_COLOR } from './scenarios';

/** Files that no card and no displayed export accounts for. */
export function listOrphanPaths(world: World) {
  const { projects, job } = world.getState();
  const projectIds = projects.summaries.map(({ id }) => id);
  return listPaths(world).filter(
    path =>
      path !== job.exportResult?.file.path &&
      (path.endsWith('.partial') || !projectIds.includes(getProjectId(path))),
  );
}

export function expectNothingLeftOpen(world: World) {
  expect(world.services.mediaEngine.getOpenHandleCount()).toBe(0);
  expect(world.services.backgroundJob.notificationTitle).toBeNull();
  expect(selectIsJobRunning(world.getState())).toBe(false);
  expect(world.getState().projects.isImporting).toBe(false);
}

/** Whether the pixel in the middle of the row at `y` hides SECRET_COLOR, allowing for JPEG. */
function isMaskedAt({ pixels, width, height }, y = 0.5) {
  const red = new Uint8Array(pixels)[(height * y * width + width / 2) * 4];
  return red < SECRET_COLOR[0] / 2;
}

async function checkVideoFrames(world: World, content: string) {
  const { fileSystem, mediaEngine } = world.services;
  const sourcePath = '/cache/inspected.mp4';
  fileSystem.files.set(sourcePath, content);
  const size = { width: CLIP.width, height: CLIP.height };
  const session = await mediaEngine.openVideoSession({ sourcePath, startMs: 0, ...size });
  const results = [];
  for (let frame = await session.readFrame(0); frame; frame = await session.readFrame(0)) {
    results.push(isMaskedAt(frame));
  }
  await session.closeSession();
  fileSystem.files.delete(sourcePath);
  return results;
}

function decodeJpeg(world: World, content: string) {
  const { Skia, ColorType, AlphaType } = world.services.skia;
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(btoa(content)))!;
  const size = { width: image.width(), height: image.height() };
  const info = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const pixels = Uint8Array.from(image.readPixels(0, 0, info)!).buffer;
  image.dispose();
  return { pixels, ...size };
}

/** Every file that reached the photo library is whole, and is masked on every frame. */
export async function expectOnlyMaskedOutput(world: World) {
  for (const { mediaType, content } of world.services.photoLibrary.savedFiles) {
    if (mediaType === 'video') {
      const frameCount = (CLIP.durationMs * CLIP.frameRate) / 1000;
      expect(await checkVideoFrames(world, content)).toEqual(Array(frameCount).fill(true));
    } else {
      expect(isMaskedAt(decodeJpeg(world, content))).toBe(true);
    }
  }
}

/** The open project's card has no picture, or one with all of that project's strokes. */
export function expectCurrentThumbnail(world: World) {
  const { projects, editor } = world.getState();
  const thumbnailUri = projects.summaries.find(({ id }) => id === editor.project?.id)?.thumbnailUri;
  if (thumbnailUri) {
    const thumbnail = decodeJpeg(world, world.services.fileSystem.files.get(thumbnailUri)!);
    expect(isMaskedAt(thumbnail)).toBe(true);
    expect(isMaskedAt(thumbnail, LONG_STROKE_Y)).toBe(getLabels(world).includes('Pen 2'));
  }
}
