import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MEDIA_ENGINE_CASES } from '../../test/contract/mediaEngineContract';
import { createContractFiles } from '../headless/support/contractFiles';
import { test } from '../support/guardedTest';
import type { ContractFileBytes } from '../support/runContractCase';

const MODULE_URL = `/@fs${path.join(__dirname, '../support/runContractCase.ts')}`;

let fileBytes: ContractFileBytes;

test.beforeAll(() => {
  const directory = path.join(test.info().project.outputDir, 'webcodecs-contract-media');
  const { videoPath, photoPath, corruptPath } = createContractFiles(directory);
  fileBytes = {
    videoPath: [...readFileSync(videoPath)],
    photoPath: [...readFileSync(photoPath)],
    corruptPath: [...readFileSync(corruptPath)],
  };
});

MEDIA_ENGINE_CASES.forEach(({ name }, caseIndex) => {
  test(name, async ({ page }) => {
    // The engine needs the preview's origin, but not the app.
    await page.route('/blank', route => route.fulfill({ contentType: 'text/html', body: '' }));
    await page.goto('/blank');
    await page.evaluate(
      async ({ moduleUrl, caseIndex, fileBytes }) => {
        const { runContractCase } = await import(moduleUrl);
        await runContractCase(caseIndex, fileBytes);
      },
      { moduleUrl: MODULE_URL, caseIndex, fileBytes },
    );
  });
});
