import { createGeneratedMediaEngine } from '../fakes/generatedMediaEngine';
import { createMemoryFileSystem } from '../fakes/memoryFileSystem';
import { CONTRACT_PHOTO, CONTRACT_VIDEO } from './contractMedia';
import { MEDIA_ENGINE_CASES } from './mediaEngineContract';

test.each(MEDIA_ENGINE_CASES)('$name', async ({ runCase }) => {
  const fileSystem = createMemoryFileSystem();
  const mediaEngine = createGeneratedMediaEngine(fileSystem);
  await mediaEngine.addVideo('/video', CONTRACT_VIDEO);
  await mediaEngine.addPhoto('/photo', CONTRACT_PHOTO);
  await fileSystem.writeText('/corrupt', 'not media');

  await runCase({
    mediaEngine,
    videoPath: '/video',
    photoPath: '/photo',
    corruptPath: '/corrupt',
    outputPath: '/output',
    exists: fileSystem.exists,
  });

  expect(mediaEngine.getOpenHandleCount()).toBe(0);
});
