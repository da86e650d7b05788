import { chromium, type Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { findChromium } from '../../findChromium';
import { SAMPLES } from '../samples';
import { CAR_SCENE } from './carScene';
import { GROUP_SCENE } from './groupScene';
import { MESSAGES_SCENE } from './messagesScene';
import { PEOPLE_SCENE } from './peopleScene';
import type { Scene } from './svg';

const FRAME_RATE = 30;
/** Plucked notes, four a second, that step through a cycle of fifths folded into one octave. */
const MELODY =
  '0.2*exp(-12*mod(t,0.25))*sin(2*PI*mod(t,0.25)*262*pow(2,mod(7*mod(floor(4*t),5),12)/12))';

const SCENES: Record<keyof typeof SAMPLES, Scene> = {
  people: PEOPLE_SCENE,
  group: GROUP_SCENE,
  car: CAR_SCENE,
  screenshot: MESSAGES_SCENE,
};

async function showFrame(page: Page, scene: Scene, seconds: number): Promise<void> {
  const svg = `<svg width="${scene.width}" height="${scene.height}">${scene.drawFrame(seconds)}</svg>`;
  await page.evaluate(async markup => {
    document.body.style.cssText = 'margin: 0; overflow: hidden';
    document.body.innerHTML = markup;
    const images = [...document.querySelectorAll('image')];
    await Promise.all(images.map(image => (image as SVGImageElement & HTMLImageElement).decode()));
  }, svg);
}

async function writeVideo(page: Page, scene: Scene, outputPath: string): Promise<void> {
  const frames: Buffer[] = [];
  for (let frameIndex = 0; frameIndex < scene.durationSeconds * FRAME_RATE; frameIndex++) {
    await showFrame(page, scene, frameIndex / FRAME_RATE);
    frames.push(await page.screenshot({ type: 'jpeg', quality: 100 }));
  }
  const options = `-v error -y -f image2pipe -framerate ${FRAME_RATE} -i -
    -f lavfi -i aevalsrc='${MELODY}':d=${scene.durationSeconds}:s=48000
    -vf scale=out_color_matrix=bt709:out_range=tv,format=yuv420p
    -colorspace bt709 -color_primaries bt709 -color_trc bt709
    -c:v libx264 -crf 16 -g ${FRAME_RATE} -c:a aac -b:a 64k -movflags +faststart`;
  execFileSync('ffmpeg', [...options.split(/\s+/), outputPath], { input: Buffer.concat(frames) });
}

async function generateSamples(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  // The scenes refer to the portraits relative to this directory.
  await page.goto(pathToFileURL(`${__dirname}/`).href);
  for (const [name, sample] of Object.entries(SAMPLES)) {
    const scene = SCENES[name as keyof typeof SAMPLES];
    const outputPath = path.join(__dirname, '..', sample.fileName);
    await page.setViewportSize({ width: scene.width, height: scene.height });
    if (sample.mediaType === 'video') {
      await writeVideo(page, scene, outputPath);
    } else {
      await showFrame(page, scene, 0);
      await page.screenshot({ path: outputPath });
    }
    console.log(`Wrote ${sample.fileName}`);
  }
  await browser.close();
}

void generateSamples();
