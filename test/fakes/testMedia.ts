import type { GeneratedPhoto, GeneratedVideo } from './generatedMediaEngine';

// Small, because every frame is generated pixel by pixel.

export const TEST_VIDEO: GeneratedVideo = {
  width: 160,
  height: 90,
  durationMs: 2000,
  frameRate: 10,
  hasAudio: true,
};

export const TEST_PHOTO: GeneratedPhoto = { width: 160, height: 120 };
