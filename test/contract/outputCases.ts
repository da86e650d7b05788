import type { VideoSession } from '../../src/services/interfaces';
import type { PixelFrame } from '../../src/types/media';
import {
  assertEqual,
  assertNear,
  assertRejects,
  COLOR_TOLERANCE,
  getGrey,
  getOutputOverrides,
  mapFrames,
  readNextFrame,
  runSession,
  type ContractCase,
  type ContractContext,
} from './contractHelpers';
import { CONTRACT_VIDEO } from './contractMedia';

const PAINTED_GREY = 240;

function writeOutput(
  context: ContractContext,
  includeAudio = true,
  editFrame?: (frame: PixelFrame) => void,
) {
  return runSession(context, getOutputOverrides(context, includeAudio), async session => {
    await mapFrames(session, frame => {
      editFrame?.(frame);
      return session.writeFrame(frame.pixels);
    });
    await session.finishOutput();
  });
}

function mapOutputFrames(context: ContractContext, mapFrame: (frame: PixelFrame) => number) {
  return runSession(context, { sourcePath: context.outputPath }, session =>
    mapFrames(session, mapFrame),
  );
}

function createViolationCase(
  name: string,
  violateContract: (session: VideoSession) => Promise<void>,
): ContractCase {
  return {
    name,
    runCase: context => runSession(context, getOutputOverrides(context), violateContract),
  };
}

function paintFrame(frame: PixelFrame): void {
  new Uint8Array(frame.pixels).forEach((_, offset, pixels) => {
    pixels[offset] = offset % 4 === 3 ? 255 : PAINTED_GREY;
  });
}

export const OUTPUT_CASES: ContractCase[] = [
  {
    name: 'an output keeps every timestamp of a variable frame rate',
    async runCase(context) {
      await writeOutput(context);
      assertNear(
        await mapOutputFrames(context, frame => frame.timestampMs),
        CONTRACT_VIDEO.timestampsMs,
        0.5,
      );
    },
  },
  {
    name: 'an output holds the written pixels on every frame',
    async runCase(context) {
      await writeOutput(context, true, paintFrame);
      const expectedGreys = CONTRACT_VIDEO.timestampsMs.map(() => PAINTED_GREY);
      assertNear(await mapOutputFrames(context, getGrey), expectedGreys, COLOR_TOLERANCE);
    },
  },
  ...[true, false].map(includeAudio => ({
    name: `an output with includeAudio ${includeAudio} has hasAudio ${includeAudio}`,
    async runCase(context: ContractContext) {
      await writeOutput(context, includeAudio);
      assertEqual(
        (await context.mediaEngine.probeVideo(context.outputPath)).hasAudio,
        includeAudio,
      );
    },
  })),
  {
    name: 'closeSession deletes an unfinished output',
    async runCase(context) {
      await runSession(context, getOutputOverrides(context), session =>
        mapFrames(session, frame => session.writeFrame(frame.pixels)),
      );
      assertEqual(await context.exists(context.outputPath), false);
    },
  },
  {
    name: 'an output rejects an odd size',
    runCase: context =>
      assertRejects(
        runSession(context, { ...getOutputOverrides(context), width: 51 }, readNextFrame),
      ),
  },
  {
    name: 'an output rejects a startMs other than 0',
    runCase: context =>
      assertRejects(
        runSession(context, { ...getOutputOverrides(context), startMs: 100 }, readNextFrame),
      ),
  },
  {
    name: 'writeFrame rejects without an output',
    runCase: context =>
      runSession(context, {}, async session =>
        assertRejects(session.writeFrame((await readNextFrame(session)).pixels)),
      ),
  },
  createViolationCase('readFrame rejects if the previous frame was not written', async session => {
    await readNextFrame(session);
    await assertRejects(session.readFrame(0));
  }),
  createViolationCase('readFrame rejects if it would skip a frame of the output', session =>
    assertRejects(session.readFrame(500)),
  ),
  createViolationCase('writeFrame rejects a second write of one frame', async session => {
    const { pixels } = await readNextFrame(session);
    await session.writeFrame(pixels);
    await assertRejects(session.writeFrame(pixels));
  }),
  createViolationCase('writeFrame rejects a buffer of another length', async session => {
    await readNextFrame(session);
    await assertRejects(session.writeFrame(new ArrayBuffer(16)));
  }),
  createViolationCase('finishOutput rejects before the end', async session => {
    await session.writeFrame((await readNextFrame(session)).pixels);
    await assertRejects(session.finishOutput());
  }),
];
