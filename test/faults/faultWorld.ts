import { AppError } from '../../src/domain/errors';
import { createAppServices } from '../../src/services/createAppServices';
import { cancelJob } from '../../src/store/thunks/jobThunks';
import { deleteProject } from '../../src/store/thunks/projectThunks';
import { flushProject } from '../../src/store/thunks/saveThunks';
import { createTestPlatform } from '../fakes/createTestServices';
import { createGate } from '../fakes/gate';
import { launchApp, waitUntilIdle } from '../store/testApp';

// A step is one call of a platform service: the only places at which a fault can occur.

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
export async function launchWorld() {
  const platform = createTestPlatform();
  const world = {
    isRendererBroken: false,
    /** Set by a scenario once its result must survive a kill. */
    isAcknowledged: false,
    onStep: (() => {}) as (stepName: string) => void | Promise<void>,
  };
  const { Skia } = platform.skia;
  const Surface = {
    ...Skia.Surface,
    Make: (width, height) => (world.isRendererBroken ? null : Skia.Surface.Make(width, height)),
  };
  platform.skia = { ...platform.skia, Skia: { ...Skia, Surface } };

  const runStep = stepName => world.onStep(stepName);
  platform.fileSystem.setHook(runStep);
  platform.keyValueStore.setHook(runStep);
  platform.mediaEngine.setHook(runStep);
  platform.faceDetector.setHook(() => runStep('detectFaces'));
  platform.photoLibrary.setHook(() => runStep('saveMedia'));
  platform.mediaPicker.setHook(() => runStep('pickMedia'));
  return Object.assign(world, await launchApp(createAppServices(platform)));
}

export type World = Awaited<ReturnType<typeof launchWorld>> & { projectId: string };

export interface Fault {
  /** The steps at which the fault can begin. The default is all of them. */
  stepNames?: string[];
  /** Whether it also strikes every later step. */
  isLasting?: boolean;
  /** Runs inside the step. `repeatAction` is the user's tap. */
  inject(world: World, repeatAction: () => Promise<unknown>): void | Promise<void>;
}

function throwError(code: AppError['code']): never {
  throw new AppError(code, `Injected ${code}`);
}

const FAULTS = {
  'process kill': { isLasting: true, inject: () => new Promise(() => {}) },
  'full disk': {
    stepNames: [...WRITE_STEPS, ...ENCODER_STEPS],
    isLasting: true,
    inject: () => throwError('diskFull'),
  },
  'refused write': {
    stepNames: [...WRITE_STEPS, ...DIRECTORY_STEPS],
    inject: () => throwError('writeFailed'),
  },
  'decoder error': { stepNames: DECODER_STEPS, inject: () => throwError('decoderUnavailable') },
  'renderer error': { inject: world => void (world.isRendererBroken = true) },
  cancel: { inject: world => void world.dispatch(cancelJob()) },
  backgrounding: { inject: world => void world.dispatch(flushProject()) },
  'backgrounding that stops the codecs': {
    stepNames: [...DECODER_STEPS, ...ENCODER_STEPS],
    isLasting: true,
    inject(world) {
      void world.dispatch(flushProject());
      throwError('interrupted');
    },
  },
  'double tap': { inject: (_world, repeatAction) => void repeatAction() },
  'project deletion': { inject: world => void world.dispatch(deleteProject(world.projectId)) },
} satisfies Record<string, Fault>;

export type FaultName = keyof typeof FAULTS;

export interface Scenario {
  prepare(world: World): Promise<void>;
  act(world: World): Promise<unknown>;
}

export interface FaultRun {
  world: World;
  /** The step at which the fault began, or `undefined` if the action had fewer steps. */
  stepName: string | undefined;
}

/** Runs the scenario in a new world, with the fault beginning at step `faultIndex`. */
export async function runWithFault(
  scenario: Scenario,
  faultName: FaultName,
  faultIndex: number,
): Promise<FaultRun> {
  const fault: Fault = FAULTS[faultName];
  const world = (await launchWorld()) as World;
  await scenario.prepare(world);
  await waitUntilIdle();

  const run: FaultRun = { world, stepName: undefined };
  const injection = createGate();
  let stepCount = 0;
  world.onStep = stepName => {
    if (fault.stepNames && !fault.stepNames.includes(stepName)) {
      return;
    }
    const stepIndex = stepCount++;
    if (stepIndex === faultIndex || (stepIndex > faultIndex && fault.isLasting)) {
      run.stepName ??= stepName;
      injection.open();
      return fault.inject(world, () => scenario.act(world));
    }
  };
  // A killed action never ends. No fake here uses a timer, so all that can finish does so at once.
  await Promise.race([scenario.act(world), injection.wait()]);
  await waitUntilIdle();

  world.onStep = () => {};
  world.isRendererBroken = false;
  return run;
}
