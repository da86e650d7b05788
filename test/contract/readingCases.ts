import type { FrameExtractor } from '../../src/services/interfaces';
import type { PixelFrame } from '../../src/types/media';
import {
  assertEqual,
  assertNear,
  assertRejects,
  COLOR_TOLERANCE,
  getColorAt,
  getGrey,
  getSessionOptions,
  mapFrames,
  readNextFrame,
  runSession,
  type ContractCase,
  type ContractContext,
} from './contractHelpers';
import { CONTRACT_PHOTO, CONTRACT_VIDEO, getFrameGrey, MARKER_COLOR } from './contractMedia';

const { timestampsMs } = CONTRACT_VIDEO;
/** Colour is stored at half resolution, and decoders differ in how they convert it. */
const MARKER_TOLERANCE = 20;

function assertUpright(frame: PixelFrame, width: number, height: number): void {
  assertEqual(
    [frame.width, frame.height, frame.pixels.byteLength],
    [width, height, width * height * 4],
  );
  assertNear(getColorAt(frame, 0.25, 0.25), [...MARKER_COLOR, 255], MARKER_TOLERANCE);
}

function assertIsFrame(frame: PixelFrame, frameIndex: number): void {
  assertNear([frame.timestampMs], [timestampsMs[frameIndex]], 0.01);
  assertNear([getGrey(frame)], [getFrameGrey(frameIndex)], COLOR_TOLERANCE);
}

async function runExtractor(
  context: ContractContext,
  run: (extractor: FrameExtractor) => Promise<void>,
) {
  const extractor = await context.mediaEngine.openFrameExtractor(getSessionOptions(context));
  try {
    await run(extractor);
  } finally {
    await extractor.closeExtractor();
  }
}

export const PROBE_CASES: ContractCase[] = [
  {
    name: 'probeVideo reports the size, the duration and the audio track',
    async runCase({ mediaEngine, videoPath }) {
      const { width, height, hasAudio, durationMs } = await mediaEngine.probeVideo(videoPath);
      assertEqual([width, height, hasAudio], [CONTRACT_VIDEO.width, CONTRACT_VIDEO.height, true]);
      assertNear([durationMs], [CONTRACT_VIDEO.durationMs], 1);
    },
  },
  {
    name: 'probePhoto reports the size',
    async runCase({ mediaEngine, photoPath }) {
      const { width, height } = await mediaEngine.probePhoto(photoPath);
      assertEqual([width, height], [CONTRACT_PHOTO.width, CONTRACT_PHOTO.height]);
    },
  },
  {
    name: 'a corrupt file rejects with unsupportedFile',
    async runCase({ mediaEngine, corruptPath }) {
      await assertRejects(mediaEngine.probeVideo(corruptPath), 'unsupportedFile');
      await assertRejects(mediaEngine.probePhoto(corruptPath), 'unsupportedFile');
      await assertRejects(mediaEngine.decodePhoto(corruptPath, 100), 'unsupportedFile');
    },
  },
  {
    name: 'decodePhoto scales down to maxLongSide',
    runCase: async ({ mediaEngine, photoPath }) =>
      assertUpright(await mediaEngine.decodePhoto(photoPath, 80), 80, 48),
  },
  {
    name: 'decodePhoto never scales up',
    runCase: async ({ mediaEngine, photoPath }) =>
      assertUpright(await mediaEngine.decodePhoto(photoPath, 4000), 160, 96),
  },
];

export const SESSION_CASES: ContractCase[] = [
  {
    name: 'a session reads every frame in order, each with its own timestamp',
    runCase: context =>
      runSession(context, {}, async session => {
        let frameCount = 0;
        await mapFrames(session, frame => assertIsFrame(frame, frameCount++));
        assertEqual(frameCount, timestampsMs.length);
      }),
  },
  {
    name: 'a session stretches upright frames to the requested size',
    runCase: context =>
      runSession(context, { width: 51, height: 37 }, async session =>
        assertUpright(await readNextFrame(session), 51, 37),
      ),
  },
  {
    name: 'a session starts with the first frame at or after startMs',
    runCase: context =>
      runSession(context, { startMs: 1201 }, async session =>
        assertIsFrame(await readNextFrame(session), 15),
      ),
  },
  {
    name: 'readFrame skips to minTimestampMs and never goes back',
    runCase: context =>
      runSession(context, {}, async session => {
        assertIsFrame(await readNextFrame(session, 500), 5);
        assertIsFrame(await readNextFrame(session, 0), 6);
      }),
  },
  {
    name: 'the next read overwrites the buffer of the previous frame',
    runCase: context =>
      runSession(context, {}, async session => {
        const firstFrame = await readNextFrame(session);
        await readNextFrame(session);
        assertNear([getGrey(firstFrame)], [getFrameGrey(1)], COLOR_TOLERANCE);
      }),
  },
  {
    name: 'a call rejects while another is pending',
    runCase: context =>
      runSession(context, {}, async session => {
        const pendingRead = readNextFrame(session);
        await assertRejects(session.readFrame(0));
        assertIsFrame(await pendingRead, 0);
      }),
  },
  {
    name: 'closeSession rejects a pending read',
    runCase: context =>
      runSession(context, {}, async session => {
        await Promise.all([assertRejects(session.readFrame(0)), session.closeSession()]);
      }),
  },
  {
    name: 'a closed session rejects, and can be closed again',
    runCase: context =>
      runSession(context, {}, async session => {
        await session.closeSession();
        await assertRejects(session.readFrame(0));
      }),
  },
];

export const EXTRACTOR_CASES: ContractCase[] = [
  {
    name: 'an exact extraction gives the frame on screen, in any order',
    runCase: context =>
      runExtractor(context, async extractor => {
        assertIsFrame(await extractor.extractFrame(1274, 'exact'), 15);
        assertIsFrame(await extractor.extractFrame(399, 'exact'), 3);
        assertIsFrame(await extractor.extractFrame(399.6, 'exact'), 4);
      }),
  },
  {
    name: 'an extraction outside the clip gives the first or the last frame',
    runCase: context =>
      runExtractor(context, async extractor => {
        assertIsFrame(await extractor.extractFrame(-50, 'exact'), 0);
        assertIsFrame(await extractor.extractFrame(9000, 'exact'), 19);
      }),
  },
  {
    name: 'a keyframe extraction labels the frame with its own timestamp',
    runCase: context =>
      runExtractor(context, async extractor => {
        const frame = await extractor.extractFrame(730, 'keyframe');
        assertIsFrame(frame, timestampsMs.indexOf(Math.round(frame.timestampMs)));
      }),
  },
  {
    name: 'concurrent extractions each get a buffer of their own',
    runCase: context =>
      runExtractor(context, async extractor => {
        const frames = await Promise.all([800, 200].map(ms => extractor.extractFrame(ms, 'exact')));
        assertIsFrame(frames[0], 8);
        assertIsFrame(frames[1], 2);
      }),
  },
  {
    name: 'a closed extractor rejects, and can be closed again',
    runCase: context =>
      runExtractor(context, async extractor => {
        await extractor.closeExtractor();
        await assertRejects(extractor.extractFrame(0, 'exact'));
      }),
  },
];
