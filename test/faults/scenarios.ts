import { addStroke } from '../../src/domain/effectCreation';
import { closeProject, commitEdit, openProject } from '../../src/store/thunks/editorThunks';
import {
  createRecordingPath,
  importCapture,
  importMedia,
} from '../../src/store/thunks/importThunks';
import { startJob } from '../../src/store/thunks/jobThunks';
import { deleteAllProjects, deleteProject } from '../../src/store/thunks/projectThunks';
import { flushProject } from '../../src/store/thunks/saveThunks';
import {
  drawStroke,
  EXPORT_REQUEST,
  FACE_BOX,
  FACES_REQUEST,
  getLabels,
  TARGET_REQUEST,
} from '../store/testApp';
import type { Scenario, FaultHarness } from './faultHarness';

/** The colour under the stroke that every prepared project has. */
export const SOURCE_COLOR = [255, 0, 0] as const;

/** Where the autosave scenario draws "Pen 2" across the frame. */
export const LONG_STROKE_Y = 0.125;

export const CLIP = {
  width: 48,
  height: 32,
  durationMs: 800,
  frameRate: 5,
  hasAudio: true,
  getPixel: () => SOURCE_COLOR,
};

export interface CheckedScenario extends Scenario {
  /** Whether the action's result is there, in an editor that shows the prepared project. */
  hasResult(harness: FaultHarness): boolean;
}

/** Opens a project with one saved stroke, "Pen 1". */
async function prepareProject(harness: FaultHarness, mediaType = 'video') {
  const { mediaPicker } = harness.services;
  (mediaType === 'video' ? mediaPicker.queueVideo : mediaPicker.queuePhoto)(CLIP);
  harness.projectId = (await harness.dispatch(importMedia()))!;
  await harness.dispatch(openProject(harness.projectId));
  drawStroke(harness);
  await harness.dispatch(closeProject());
  await harness.dispatch(openProject(harness.projectId));
}

const listOtherProjects = (harness: FaultHarness) =>
  harness.getState().projects.summaries.filter(({ id }) => id !== harness.projectId);

function createExportScenario(mediaType: string): CheckedScenario {
  return {
    prepare: harness => prepareProject(harness, mediaType),
    act: harness => harness.dispatch(startJob(EXPORT_REQUEST)),
    hasResult: harness => harness.services.photoLibrary.savedFiles.length > 0,
  };
}

/** Long enough for its project file to be written in several chunks. */
function drawLongStroke(harness: FaultHarness) {
  const { project } = harness.getState().editor;
  const points = Array.from({ length: 600 }, (_, index) => ({ x: index / 601, y: LONG_STROKE_Y }));
  const context = { project: project!, appearance: { style: 'solid', strength: 60 } as const };
  harness.dispatch(commitEdit(set => addStroke(set, { widthNorm: 0.2, points }, 0, context)));
}

export const IMPORT: CheckedScenario = {
  prepare: prepareProject,
  act(harness) {
    harness.services.mediaPicker.queueVideo(CLIP);
    return harness.dispatch(importMedia());
  },
  hasResult: harness => listOtherProjects(harness).length > 0,
};

export const CAPTURE: CheckedScenario = {
  async prepare(harness) {
    await prepareProject(harness);
    await harness.services.mediaEngine.addVideo(
      (await harness.dispatch(createRecordingPath()))!,
      CLIP,
    );
    harness.isAcknowledged = true;
  },
  act(harness) {
    const paths = [...harness.services.fileSystem.files.keys()];
    const path = paths.find(candidate => candidate.includes('/captures/'))!;
    return harness.dispatch(importCapture({ path, mediaType: 'video' }));
  },
  hasResult: harness => listOtherProjects(harness).length > 0,
};

export const AUTOSAVE: CheckedScenario = {
  prepare: prepareProject,
  async act(harness) {
    drawLongStroke(harness);
    await harness.dispatch(flushProject());
    harness.isAcknowledged = true;
    await harness.dispatch(closeProject());
    await harness.dispatch(openProject(harness.projectId));
  },
  hasResult: harness => getLabels(harness).includes('Pen 2'),
};

export const FACE_ANALYSIS: CheckedScenario = {
  prepare(harness) {
    harness.services.faceDetector.setFaces([FACE_BOX]);
    return prepareProject(harness);
  },
  act: harness => harness.dispatch(startJob(FACES_REQUEST)),
  hasResult: harness => getLabels(harness).includes('Face 1'),
};

export const TARGET_ANALYSIS: CheckedScenario = {
  prepare: prepareProject,
  act: harness => harness.dispatch(startJob({ ...TARGET_REQUEST, timestampMs: 400 })),
  hasResult: harness => getLabels(harness).includes('Target 1'),
};

export const VIDEO_EXPORT = createExportScenario('video');
export const PHOTO_EXPORT = createExportScenario('photo');

export const DELETION: CheckedScenario = {
  prepare: prepareProject,
  act: harness => harness.dispatch(deleteProject(harness.projectId)),
  hasResult: harness => harness.getState().projects.summaries.length === 0,
};

export const DELETION_OF_ALL: CheckedScenario = {
  ...DELETION,
  act: harness => harness.dispatch(deleteAllProjects()),
};
