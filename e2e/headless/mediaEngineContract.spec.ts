import { test } from '@playwright/test';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { createFfmpegMediaEngine } from '../../dev/headless/ffmpegMediaEngine';
import { MEDIA_ENGINE_CASES } from '../../test/contract/mediaEngineContract';
import { createContractFiles } from './support/contractFiles';

let files: ReturnType<typeof createContractFiles>;

test.beforeAll(() => {
  files = createContractFiles(join(test.info().project.outputDir, 'ffmpeg-contract-media'));
});

for (const { name, runCase } of MEDIA_ENGINE_CASES) {
  test(name, () =>
    runCase({
      ...files,
      mediaEngine: createFfmpegMediaEngine(),
      outputPath: test.info().outputPath('output.mp4'),
      exists: async path => existsSync(path),
    }),
  );
}
