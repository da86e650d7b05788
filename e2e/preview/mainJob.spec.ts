import { statSync } from 'node:fs';
import { getPeopleFaceBoxes } from '../../dev/samples/generator/peopleScene';
import { SAMPLES } from '../../dev/samples/samples';
import {
  getFrameTimestampsMs,
  readMetadataTags,
  runFfmpeg,
  runFfprobe,
} from '../headless/support/ffmpegTools';
import { addPenDot } from '../support/canvasInspector';
import { expect, test } from '../support/guardedTest';
import { PRIVATE_TAG_PATTERN, writeFullHdClip } from '../support/phoneClip';
import {
  exportMedia,
  getEffectSwitch,
  getEffectSwitches,
  getSamplePath,
  openInEditor,
  runAutoFaces,
} from '../support/previewApp';
import { getVideoDetails, MAX_MASKED_DETAIL, MIN_VISIBLE_DETAIL } from '../support/pixelMeasures';

function getFaceDetails(outputPath: string, faceIndex: number): Promise<number[]> {
  const getBox = (seconds: number) => getPeopleFaceBoxes(seconds)[faceIndex];
  return getVideoDetails(getSamplePath(SAMPLES.people), outputPath, getBox);
}

function hashAudioPackets(path: string): string {
  return runFfmpeg`-i ${path} -map 0:a -c copy -f md5 pipe:1`.toString();
}

function getFirstPacketSeconds(path: string): number {
  const report = runFfprobe`-of json -show_entries packet=pts_time ${path}`;
  const packets: { pts_time: string }[] = JSON.parse(report.toString()).packets;
  return Math.min(...packets.map(packet => Number(packet.pts_time)));
}

test('Auto Faces covers two people on every frame until they leave', async ({ page }) => {
  await openInEditor(page, SAMPLES.people);
  await runAutoFaces(page);
  await expect(getEffectSwitches(page)).toHaveCount(2);

  const outputPath = await exportMedia(page);

  expect(Math.max(...(await getFaceDetails(outputPath, 0)))).toBeLessThan(MAX_MASKED_DETAIL);
  expect(Math.max(...(await getFaceDetails(outputPath, 1)))).toBeLessThan(MAX_MASKED_DETAIL);
});

test('an uncovered person is clear in the export, and the other stays covered', async ({
  page,
}) => {
  await openInEditor(page, SAMPLES.people);
  await runAutoFaces(page);
  await getEffectSwitch(page, 'Face 1').tap();

  const outputPath = await exportMedia(page);

  expect(Math.min(...(await getFaceDetails(outputPath, 0)))).toBeGreaterThan(MIN_VISIBLE_DETAIL);
  expect(Math.max(...(await getFaceDetails(outputPath, 1)))).toBeLessThan(MAX_MASKED_DETAIL);
});

test('a 20 s 1080p clip exports whole, smaller and without its location', async ({ page }) => {
  const sourcePath = test.info().outputPath('source.mp4');
  writeFullHdClip(sourcePath);
  await openInEditor(page, sourcePath);
  await addPenDot(page);

  const outputPath = await exportMedia(page);

  const expectedTimestampsMs = getFrameTimestampsMs(sourcePath).map(ms => expect.closeTo(ms, 1));
  expect(getFrameTimestampsMs(outputPath)).toEqual(expectedTimestampsMs);
  expect(hashAudioPackets(outputPath)).toBe(hashAudioPackets(sourcePath));
  expect(statSync(outputPath).size).toBeLessThan(statSync(sourcePath).size);
  expect(JSON.stringify(readMetadataTags(sourcePath))).toMatch(PRIVATE_TAG_PATTERN);
  expect(JSON.stringify(readMetadataTags(outputPath))).not.toMatch(PRIVATE_TAG_PATTERN);
});

test('a trimmed clip exports none of the picture or sound before its start', async ({ page }) => {
  const sourcePath = test.info().outputPath('trimmed.mp4');
  // A copy that starts between two keyframes keeps the earlier packets behind an edit list.
  runFfmpeg`-ss 4.8 -i ${getSamplePath(SAMPLES.car)} -c copy ${sourcePath}`;
  await openInEditor(page, sourcePath);
  await addPenDot(page);

  const outputPath = await exportMedia(page);

  expect(getFirstPacketSeconds(sourcePath)).toBeLessThan(-0.5);
  expect(getFirstPacketSeconds(outputPath)).toBeGreaterThan(-0.1);
  expect(getFrameTimestampsMs(outputPath)).toEqual(getFrameTimestampsMs(sourcePath));
});
