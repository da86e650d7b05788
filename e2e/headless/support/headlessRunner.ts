import { expect, test } from '@playwright/test';
import { spawnSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { NormalizedBox } from '../../../src/types/geometry';

export const ROOT_DIRECTORY = join(__dirname, '../../..');
export const RUNNER_ARGUMENTS = ['--import', 'tsx', 'dev/headless/main.ts'];
/** Off centre on both axes, so that any rotation or mirroring misplaces it. */
export const MASK_BOX: NormalizedBox = { x: 0.55, y: 0.6, w: 0.35, h: 0.3 };

/** A path in the current test's own directory. */
export function getTestPath(name: string): string {
  return test.info().outputPath(name);
}

export function writeJson(name: string, content: unknown): string {
  writeFileSync(getTestPath(name), JSON.stringify(content));
  return getTestPath(name);
}

/** One solid effect on every frame, without the fields that only the app writes. */
export function createEffects(effectFields = {}, box = MASK_BOX) {
  return {
    effects: [
      {
        id: 'a',
        projectId: 'p',
        kind: 'target',
        label: 'Target 1',
        style: 'solid',
        strength: 60,
        enabled: true,
        startMs: 0,
        endMs: 700_000,
        createdAt: '2026-01-01T00:00:00Z',
        ...effectFields,
      },
    ],
    strokes: [],
    tracks: [
      { effectId: 'a', identityIndex: null, keyframes: [{ tMs: 0, ...box, confidence: 1 }] },
    ],
  };
}

function spawnRunner(args: string[]) {
  return spawnSync(process.execPath, [...RUNNER_ARGUMENTS, ...args], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
}

export function runHeadless(...args: string[]): void {
  expect(spawnRunner(args)).toMatchObject({ status: 0, stderr: '' });
}

/** Expects one line of error, and no file added to the test's directory or removed from it. */
export function expectFailure(args: string[], expectedText: string): void {
  const fileNames = readdirSync(getTestPath(''));
  const { status, stderr } = spawnRunner(args);
  expect(status).toBe(1);
  expect(stderr).toMatch(/^error: .*\n$/);
  expect(stderr).toContain(expectedText);
  expect(readdirSync(getTestPath(''))).toEqual(fileNames);
}

export function getExportArguments(
  mediaPath: string,
  effects: unknown = createEffects(),
  outputPath = getTestPath('export'),
): string[] {
  return [
    'export-media',
    mediaPath,
    '--effects',
    writeJson('effects.json', effects),
    '--output',
    outputPath,
  ];
}

/** Returns the path of the export. */
export function exportMedia(
  mediaPath: string,
  effects: unknown = createEffects(),
  ...options: string[]
): string {
  runHeadless(...getExportArguments(mediaPath, effects), ...options);
  return getTestPath('export');
}
