import { AppError } from '../../src/domain/errors';
import { createAppServices } from '../../src/services/createAppServices';
import { cancelJob } from '../../src/store/thunks/jobThunks';
import { deleteProject } from '../../src/store/thunks/projectThunks';
import { flushProject } from '../../src/store/thunks/saveThunks';
import { createTestPlatform } from '../fakes/createTestServices';
import { createLatch } from '../fakes/latch';
import { launchApp, waitUntilIdle } from '../store/testApp';

// A step is one call of a platform service: the only points at which a fault can occur.

const WRITE_STEPS = ['writeText', 'appendText', 'writeBase64', 'setItem', 'saveMedia'];
const ENCODER_STEPS = ['writeFrame', 'finishOutput'];
const DIRECTORY_STEPS = ['makeDirectory', 'moveFile', 'deletePath'];
const DECODER_STEPS = [
  'probeVideo',
  'probePhoto',
  'decodePhoto',
  'openVideoSession',
  'openFrameExtractor',
  'readFrame',
  'extractFrame',
];

/** The app with all of its real services, over platform fakes that report each step. */
async function launchHarness() {
  const platform = createTestPlatform();
  const harness = {
    isRendererBroken: false,
    /** Set by a scenario once its result must survive a kill. */
    isAcknowledged: false,
    onStep: (() => {}) as (stepName: string) => void | Promise<void>,
  };
  const { Skia } = platform.skia;
  const Surface = {
    ...Skia.Surface,
    Make: (width, height) => (harness.isRendererBroken ? null : Skia.Surface.Make(width, height)),
  };
  platform.skia = { ...platform.skia, Skia: { ...Skia, Surface } };

  const runStep = stepName => harness.onStep(stepName);
  platform.fileSystem.setHook(runStep);
  platform.keyValueStore.setHook(runStep);
  platform.mediaEngine.setHook(runStep);
  platform.faceDetector.setHook(() => runStep('detectFaces'));
  platform.photoLibrary.setHook(() => runStep('saveMedia'));
  platform.mediaPicker.setHook(() => runStep('pickMedia'));
  return Object.assign(harness, await launchApp(createAppServices(platform)));
}

export type FaultHarness = Awaited<ReturnType<typeof launchHarness>> & { projectId: string };

export interface Fault {
  /** The steps at which the fault can begin. The default is all of them. */
  stepNames?: string[];
  /** Whether it also affects every later step. */
  isPersistent?: boolean;
  /** Runs inside the step. `repeatAction` is the user's tap. */
  inject(harness: FaultHarness, repeatAction: () => Promise<unknown>): void | Promise<void>;
}

function throwError(code: AppError['code']): never {
  throw new AppError(code, `Injected ${code}`);
}

const FAULTS = {
  'process kill': { isPersistent: true, inject: () => new Promise(() => {}) },
  'full disk': {
    stepNames: [...WRITE_STEPS, ...ENCODER_STEPS],
    isPersistent: true,
    inject: () => throwError('diskFull'),
  },
  'refused write': {
    stepNames: [...WRITE_STEPS, ...DIRECTORY_STEPS],
    inject: () => throwError('writeFailed'),
  },
  'decoder error': { stepNames: DECODER_STEPS, inject: () => throwError('decoderUnavailable') },
  'renderer error': { inject: harness => void (harness.isRendererBroken = true) },
  cancel: { inject: harness => void harness.dispatch(cancelJob()) },
  backgrounding: { inject: harness => void harness.dispatch(flushProject()) },
  'backgrounding that stops the codecs': {
    stepNames: [...DECODER_STEPS, ...ENCODER_STEPS],
    isPersistent: true,
    inject(harness) {
      void harness.dispatch(flushProject());
      throwError('interrupted');
    },
  },
  'double tap': { inject: (_harness, repeatAction) => void repeatAction() },
  'project deletion': {
    inject: harness => void harness.dispatch(deleteProject(harness.projectId)),
  },
} satisfies Record<string, Fault>;

export type FaultName = keyof typeof FAULTS;

export interface Scenario {
  prepare(harness: FaultHarness): Promise<void>;
  act(harness: FaultHarness): Promise<unknown>;
}

export interface FaultRun {
  harness: FaultHarness;
  /** The step at which the fault began, or `undefined` if the action had fewer steps. */
  stepName: string | undefined;
}

/** Runs the scenario in a new harness, with the fault beginning at step `faultIndex`. */
export async function runWithFault(
  scenario: Scenario,
  faultName: FaultName,
  faultIndex: number,
): Promise<FaultRun> {
  const fault: Fault = FAULTS[faultName];
  const harness = (await launchHarness()) as FaultHarness;
  await scenario.prepare(harness);
  await waitUntilIdle();

  const run: FaultRun = { harness, stepName: undefined };
  const injection = createLatch();
  let stepCount = 0;
  harness.onStep = stepName => {
    if (fault.stepNames && !fault.stepNames.includes(stepName)) {
      return;
    }
    const stepIndex = stepCount++;
    if (stepIndex === faultIndex || (stepIndex > faultIndex && fault.isPersistent)) {
      run.stepName ??= stepName;
      injection.release();
      return fault.inject(harness, () => scenario.act(harness));
    }
  };
  // A killed action never ends. No fake here uses a timer, so all that can finish does so at once.
  await Promise.race([scenario.act(harness), injection.wait()]);
  await waitUntilIdle();

  harness.onStep = () => {};
  harness.isRendererBroken = false;
  return run;
}
