import { openProject } from '../../src/store/thunks/editorThunks';
import { retryJob } from '../../src/store/thunks/jobThunks';
import { flushProject } from '../../src/store/thunks/saveThunks';
import { getLabels, getToast, listPaths, relaunchApp, waitUntilIdle } from '../store/testApp';
import { runWithFault, type FaultName, type World } from './faultWorld';
import {
  expectCurrentThumbnail,
  expectNothingLeftOpen,
  expectOnlyMaskedOutput,
  listOrphanPaths,
} from './invariants';
import * as scenarios from './scenarios';

const TIMEOUT_MS = 120_000;

const STORAGE_FAULTS: FaultName[] = [
  'process kill',
  'full disk',
  'refused write',
  'backgrounding',
  'double tap',
  'project deletion',
];
const MEDIA_FAULTS: FaultName[] = [
  ...STORAGE_FAULTS,
  'decoder error',
  'renderer error',
  'backgrounding that stops the codecs',
];
const JOB_FAULTS: FaultName[] = [...MEDIA_FAULTS, 'cancel'];
const DELETION_SCENARIOS = [scenarios.DELETION, scenarios.DELETION_OF_ALL];

async function relaunchWorld(world: World): Promise<World> {
  const relaunched = { ...world, ...(await relaunchApp(world)) };
  await relaunched.dispatch(openProject(world.projectId));
  await waitUntilIdle();
  return relaunched;
}

/** What the user would tap next: Retry where it is offered, and otherwise the same button. */
async function recover(world: World, scenario: scenarios.CheckedScenario) {
  await world.dispatch(flushProject());
  await world.dispatch(retryJob());
  if (!scenario.hasResult(world)) {
    await scenario.act(world);
  }
}

async function checkAfterKill(world: World, scenario: scenarios.CheckedScenario) {
  const relaunched = await relaunchWorld(world);
  expect(listOrphanPaths(relaunched)).toEqual([]);
  if (world.isAcknowledged) {
    expect(scenario.hasResult(relaunched)).toBe(true);
  }
  if (world.getState().job.current?.state === 'done' && !scenario.hasResult(relaunched)) {
    // The job had ended and its save had not, so it is offered again.
    expect(getToast(relaunched)?.error).toBe('interrupted');
  }
  return relaunched;
}

function checkAfterFailure(world: World, scenario: scenarios.CheckedScenario, fault: FaultName) {
  expectNothingLeftOpen(world);
  const isCancelled = world.getState().job.current?.state === 'cancelled';
  if (isCancelled) {
    expect(scenario.hasResult(world)).toBe(false);
  } else if (!scenario.hasResult(world) && fault !== 'project deletion') {
    expect(getToast(world)).toEqual({
      kind: expect.stringMatching(/Failed$/),
      error: expect.any(String),
    });
  }
  // A recording waits for its recovery, and a file whose deletion was refused for the next launch.
  if (fault !== 'refused write') {
    expect(listOrphanPaths(world).filter(path => !path.includes('/captures/'))).toEqual([]);
  }
}

async function checkRun(
  faultedWorld: World,
  scenario: scenarios.CheckedScenario,
  fault: FaultName,
) {
  let world = faultedWorld;
  if (fault === 'process kill') {
    world = await checkAfterKill(world, scenario);
  } else {
    checkAfterFailure(world, scenario, fault);
  }
  expectCurrentThumbnail(world);

  if (fault === 'project deletion' || DELETION_SCENARIOS.includes(scenario)) {
    if (fault !== 'project deletion') {
      await recover(world, scenario);
    }
    expect(listPaths(world, world.projectId)).toEqual([]);
  } else {
    await recover(world, scenario);
    world = await relaunchWorld(world);
    expect(scenario.hasResult(world)).toBe(true);
    expect(getLabels(world)).toContain('Pen 1');
    expect(listOrphanPaths(world)).toEqual([]);
  }
  await expectOnlyMaskedOutput(world);
}

describe.each([
  ['import', scenarios.IMPORT, MEDIA_FAULTS],
  ['import of a recording', scenarios.CAPTURE, MEDIA_FAULTS],
  ['autosave', scenarios.AUTOSAVE, MEDIA_FAULTS],
  ['face analysis', scenarios.FACE_ANALYSIS, JOB_FAULTS],
  ['target analysis', scenarios.TARGET_ANALYSIS, JOB_FAULTS],
  ['video export', scenarios.VIDEO_EXPORT, JOB_FAULTS],
  ['photo export', scenarios.PHOTO_EXPORT, JOB_FAULTS],
  ['deletion', scenarios.DELETION, STORAGE_FAULTS],
  ['deletion of all projects', scenarios.DELETION_OF_ALL, STORAGE_FAULTS],
])('%s loses nothing and leaks nothing', (_name, scenario, faults) => {
  test.each(faults)(
    'after a %s at any step',
    async fault => {
      let faultIndex = 0;
      let run = await runWithFault(scenario, fault, faultIndex);
      expect(run.stepName).toBeDefined();
      while (run.stepName) {
        await checkRun(run.world, scenario, fault).catch(error => {
          error.message = `At step ${faultIndex} (${run.stepName}): ${error.message}`;
          throw error;
        });
        faultIndex += 1;
        run = await runWithFault(scenario, fault, faultIndex);
      }
    },
    TIMEOUT_MS,
  );
});
