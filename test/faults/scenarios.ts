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
import type { Scenario, World } from './faultWorld';

/** The colour under the stroke that every prepared project has. */
export const SECRET_COLOR = [255, 0, 0] as const;

/** Where the autosave scenario draws "Pen 2" across the frame. */
export const LONG_STROKE_Y = 0.125;

export const CLIP = {
  width: 48,
  height: 32,
  durationMs: 800,
  frameRate: 5,
  hasAudio: true,
  getPixel: () => SECRET_COLOR,
};

export interface CheckedScenario extends Scenario {
  /** Whether the action's result is there, in an editor that shows the prepared project. */
  hasResult(world: World): boolean;
}

/** Opens a project with one saved stroke, "Pen 1". */
async function prepareProject(world: World, mediaType = 'video') {
  const { mediaPicker } = world.services;
  (mediaType === 'video' ? mediaPicker.queueVideo : mediaPicker.queuePhoto)(CLIP);
  world.projectId = (await world.dispatch(importMedia()))!;
  await world.dispatch(openProject(world.projectId));
  drawStroke(world);
  await world.dispatch(closeProject());
  await world.dispatch(openProject(world.projectId));
}

const listOtherProjects = (world: World) =>
  world.getState().projects.summaries.filter(({ id }) => id !== world.projectId);

function createExportScenario(mediaType: string): CheckedScenario {
  return {
    prepare: world => prepareProject(world, mediaType),
    act: world => world.dispatch(startJob(EXPORT_REQUEST)),
    hasResult: world => world.services.photoLibrary.savedFiles.length > 0,
  };
}

/** Long enough for its project file to be written in several chunks. */
function drawLongStroke(world: World) {
  const { project } = world.getState().editor;
  const points = Array.from({ length: 600 }, (_, index) => ({ x: index / 601, y: LONG_STROKE_Y }));
  const context = { project: project!, appearance: { style: 'solid', strength: 60 } as const };
  world.dispatch(commitEdit(set => addStroke(set, { widthNorm: 0.2, points }, 0, context)));
}

export const IMPORT: CheckedScenario = {
  prepare: prepareProject,
  act(world) {
    world.services.mediaPicker.queueVideo(CLIP);
    return world.dispatch(importMedia());
  },
  hasResult: world => listOtherProjects(world).length > 0,
};

export const CAPTURE: CheckedScenario = {
  async prepare(world) {
    await prepareProject(world);
    await world.services.mediaEngine.addVideo((await world.dispatch(createRecordingPath()))!, CLIP);
    world.isAcknowledged = true;
  },
  act(world) {
    const paths = [...world.services.fileSystem.files.keys()];
    const path = paths.find(candidate => candidate.includes('/captures/'))!;
    return world.dispatch(importCapture({ path, mediaType: 'video' }));
  },
  hasResult: world => listOtherProjects(world).length > 0,
};

export const AUTOSAVE: CheckedScenario = {
  prepare: prepareProject,
  async act(world) {
    drawLongStroke(world);
    await world.dispatch(flushProject());
    world.isAcknowledged = true;
    await world.dispatch(closeProject());
    await world.dispatch(openProject(world.projectId));
  },
  hasResult: world => getLabels(world).includes('Pen 2'),
};

export const FACE_ANALYSIS: CheckedScenario = {
  prepare(world) {
    world.services.faceDetector.setFaces([FACE_BOX]);
    return prepareProject(world);
  },
  act: world => world.dispatch(startJob(FACES_REQUEST)),
  hasResult: world => getLabels(world).includes('Face 1'),
};

export const TARGET_ANALYSIS: CheckedScenario = {
  prepare: prepareProject,
  act: world => world.dispatch(startJob({ ...TARGET_REQUEST, timestampMs: 400 })),
  hasResult: world => getLabels(world).includes('Target 1'),
};

export const VIDEO_EXPORT = createExportScenario('video');
export const PHOTO_EXPORT = createExportScenario('photo');

export const DELETION: CheckedScenario = {
  prepare: prepareProject,
  act: world => world.dispatch(deleteProject(world.projectId)),
  hasResult: world => world.getState().projects.summaries.length === 0,
};

export const DELETION_OF_ALL: CheckedScenario = {
  ...DELETION,
  act: world => world.dispatch(deleteAllProjects()),
};
