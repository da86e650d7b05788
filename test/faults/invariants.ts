import { getProjectId } from '../../src/services/storage/storageLayout';
import { selectIsJobRunning } from '../../src/store/selectors';
import { mapFrames } from '../contract/contractHelpers';
import { decodeJpeg } from '../rendering/renderHelpers';
import { getLabels, listPaths } from '../store/testApp';
import type { FaultHarness } from './faultHarness';
import { CLIP, LONG_STROKE_Y, SOURCE_COLOR } from './scenarios';

/** Files that no card and no displayed export accounts for. */
export function listOrphanPaths(harness: FaultHarness) {
  const { projects, job } = harness.getState();
  const projectIds = projects.summaries.map(({ id }) => id);
  return listPaths(harness).filter(
    path =>
      path !== job.exportResult?.file.path &&
      (path.endsWith('.partial') || !projectIds.includes(getProjectId(path))),
  );
}

export function expectResourcesReleased(harness: FaultHarness) {
  expect(harness.services.mediaEngine.getOpenHandleCount()).toBe(0);
  expect(harness.services.backgroundJob.notificationTitle).toBeNull();
  expect(selectIsJobRunning(harness.getState())).toBe(false);
  expect(harness.getState().projects.isImporting).toBe(false);
}

/** Whether the pixel in the middle of the row at `y` hides SOURCE_COLOR, allowing for JPEG. */
function isMaskedAt({ pixels, width, height }, y = 0.5) {
  const red = new Uint8Array(pixels)[(height * y * width + width / 2) * 4];
  return red < SOURCE_COLOR[0] / 2;
}

async function getMaskedFlags(harness: FaultHarness, content: string) {
  const { fileSystem, mediaEngine } = harness.services;
  const sourcePath = '/cache/inspected.mp4';
  fileSystem.files.set(sourcePath, content);
  const size = { width: CLIP.width, height: CLIP.height };
  const session = await mediaEngine.openVideoSession({ sourcePath, startMs: 0, ...size });
  const results = await mapFrames(session, frame => isMaskedAt(frame));
  await session.closeSession();
  fileSystem.files.delete(sourcePath);
  return results;
}

/** Every file that reached the photo library is whole, and is masked on every frame. */
export async function expectOnlyMaskedOutput(harness: FaultHarness) {
  for (const { mediaType, content } of harness.services.photoLibrary.savedFiles) {
    if (mediaType === 'video') {
      const frameCount = (CLIP.durationMs * CLIP.frameRate) / 1000;
      expect(await getMaskedFlags(harness, content)).toEqual(Array(frameCount).fill(true));
    } else {
      expect(isMaskedAt(decodeJpeg(btoa(content)))).toBe(true);
    }
  }
}

/** The open project's card has no picture, or one with all of that project's strokes. */
export function expectCurrentThumbnail(harness: FaultHarness) {
  const { projects, editor } = harness.getState();
  const thumbnailUri = projects.summaries.find(({ id }) => id === editor.project?.id)?.thumbnailUri;
  if (thumbnailUri) {
    const thumbnail = decodeJpeg(btoa(harness.services.fileSystem.files.get(thumbnailUri)!));
    expect(isMaskedAt(thumbnail)).toBe(true);
    expect(isMaskedAt(thumbnail, LONG_STROKE_Y)).toBe(getLabels(harness).includes('Pen 2'));
  }
}
