import { Platform } from 'react-native';
import { createPhoneFaceDetector } from '../../src/services/native/faceDetector';
import { createPhoneMediaEngine } from '../../src/services/native/mediaEngine';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

const rejectWith = message => () => Promise.reject(new Error(message));

test.each([
  ['[unsupportedFile] The file has no decodable video track', 'unsupportedFile'],
  ['[interrupted] Reading a sample failed: Error Domain=AVFoundationErrorDomain', 'interrupted'],
  ['com.margelo.nitro.veilcut.MediaEngineException: [diskFull] Muxing failed', 'diskFull'],
  ['[decoderUnavailable] No decoder\nCaused by: [unsupportedFile] No track', 'decoderUnavailable'],
])('maps %j to %s', async (message, code) => {
  const engine = createPhoneMediaEngine({ probeVideo: rejectWith(message) });

  await expect(engine.probeVideo('/clip.mov')).rejects.toMatchObject({ name: 'AppError', code });
});

test('passes a contract violation on unchanged', async () => {
  const error = new Error('No encoder accepts [AVVideoWidthKey]');
  const engine = createPhoneMediaEngine({ decodePhoto: () => Promise.reject(error) });

  await expect(engine.decodePhoto('/photo.jpg', 100)).rejects.toBe(error);
});

test('turns a synchronous throw into a rejection', async () => {
  const engine = createPhoneMediaEngine({
    probePhoto() {
      throw new Error('MediaEngine.probePhoto(...): [unsupportedFile] The photo cannot be read');
    },
  });

  await expect(engine.probePhoto('/photo.jpg')).rejects.toMatchObject({ code: 'unsupportedFile' });
});

test.each(['readFrame', 'writeFrame', 'finishOutput'])('maps an error of %s', async method => {
  const engine = createPhoneMediaEngine({
    openVideoSession: async () => ({ [method]: rejectWith('[diskFull] Writing failed') }),
  });
  const session = await engine.openVideoSession({});

  await expect(session[method]()).rejects.toMatchObject({ code: 'diskFull' });
});

test('maps an error of extractFrame', async () => {
  const engine = createPhoneMediaEngine({
    openFrameExtractor: async () => ({ extractFrame: rejectWith('[interrupted] Reading failed') }),
  });
  const extractor = await engine.openFrameExtractor({});

  await expect(extractor.extractFrame(0, 'exact')).rejects.toMatchObject({ code: 'interrupted' });
});

test('maps an error of detectFaces', async () => {
  const detector = createPhoneFaceDetector({ detectFaces: rejectWith('[interrupted] No GPU') });

  await expect(detector.detectFaces({})).rejects.toMatchObject({ code: 'interrupted' });
});

test('asks ML Kit for the smallest face that the detector declares', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const detectFaces = jest.fn(async () => []);
  const detector = createPhoneFaceDetector({ detectFaces });

  await detector.detectFaces({});

  expect(detectFaces).toHaveBeenCalledWith({}, detector.smallestFace.sizeRatio);
});
