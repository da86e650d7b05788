import { openProject } from '../../src/store/thunks/editorThunks';
import { retryJob } from '../../src/store/thunks/jobThunks';
import { flushProject } from '../../src/store/thunks/saveThunks';
import { getLabels, getToast, listPaths, relaunchApp, waitUntilIdle } from '../store/testApp';
import { runWithFault, type FaultName, type FaultHarness } from './faultHarness';
import {
  expectCurrentThumbnail,
  expectResourcesReleased,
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

async function relaunchHarness(harness: FaultHarness): Promise<FaultHarness> {
  const relaunched = { ...harness, ...(await relaunchApp(harness)) };
  await relaunched.dispatch(openProject(harness.projectId));
  await waitUntilIdle();
  return relaunched;
}

/** What the user would tap next: Retry where it is offered, and otherwise the same button. */
async function recoverFromFault(harness: FaultHarness, scenario: scenarios.CheckedScenario) {
  await harness.dispatch(flushProject());
  await harness.dispatch(retryJob());
  if (!scenario.hasResult(harness)) {
    await scenario.act(harness);
  }
}

async function checkAfterKill(harness: FaultHarness, scenario: scenarios.CheckedScenario) {
  const relaunched = await relaunchHarness(harness);
  expect(listOrphanPaths(relaunched)).toEqual([]);
  if (harness.isAcknowledged) {
    expect(scenario.hasResult(relaunched)).toBe(true);
  }
  if (harness.getState().job.current?.state === 'done' && !scenario.hasResult(relaunched)) {
    // The job had ended and its save had not, so it is offered again.
    expect(getToast(relaunched)?.error).toBe('interrupted');
  }
  return relaunched;
}

function checkAfterFailure(
  harness: FaultHarness,
  scenario: scenarios.CheckedScenario,
  fault: FaultName,
) {
  expectResourcesReleased(harness);
  const isCancelled = harness.getState().job.current?.state === 'cancelled';
  if (isCancelled) {
    expect(scenario.hasResult(harness)).toBe(false);
  } else if (!scenario.hasResult(harness) && fault !== 'project deletion') {
    expect(getToast(harness)).toEqual({
      kind: expect.stringMatching(/Failed$/),
      error: expect.any(String),
    });
  }
  // A recording waits for its recovery, and a file whose deletion was refused for the next launch.
  if (fault !== 'refused write') {
    expect(listOrphanPaths(harness).filter(path => !path.includes('/captures/'))).toEqual([]);
  }
}

async function checkRun(
  faultedHarness: FaultHarness,
  scenario: scenarios.CheckedScenario,
  fault: FaultName,
) {
  let harness = faultedHarness;
  if (fault === 'process kill') {
    harness = await checkAfterKill(harness, scenario);
  } else {
    checkAfterFailure(harness, scenario, fault);
  }
  expectCurrentThumbnail(harness);

  if (fault === 'project deletion' || DELETION_SCENARIOS.includes(scenario)) {
    if (fault !== 'project deletion') {
      await recoverFromFault(harness, scenario);
    }
    expect(listPaths(harness, harness.projectId)).toEqual([]);
  } else {
    await recoverFromFault(harness, scenario);
    harness = await relaunchHarness(harness);
    expect(scenario.hasResult(harness)).toBe(true);
    expect(getLabels(harness)).toContain('Pen 1');
    expect(listOrphanPaths(harness)).toEqual([]);
  }
  await expectOnlyMaskedOutput(harness);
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
        await checkRun(run.harness, scenario, fault).catch(error => {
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
