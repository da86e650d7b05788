import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CONTRACT_VIDEO } from '../../../test/contract/contractMedia';
import { generateFrame } from '../../../test/fakes/generatedMediaEngine';
import { runFfmpeg } from './ffmpegTools';

/** Encodes the media of the MediaEngine contract into `directory`. */
export function createContractFiles(directory: string) {
  mkdirSync(directory, { recursive: true });
  const [rawPath, videoPath, photoPath, corruptPath] = [
    'frames.rgba',
    'video.mp4',
    'photo.png',
    'corrupt.mp4',
  ].map(name => join(directory, name));
  const { width, height, timestampsMs, durationMs } = CONTRACT_VIDEO;
  const frames = timestampsMs.map(ms => generateFrame(CONTRACT_VIDEO, CONTRACT_VIDEO, ms));
  writeFileSync(rawPath, Buffer.concat(frames.map(frame => new Uint8Array(frame.pixels))));

  const size = `${width}x${height}`;
  const seconds = timestampsMs.map((ms, index) => `eq(N,${index})*${ms / 1000}`).join('+');
  const filters = `setpts='round((${seconds})/TB)',scale=out_color_matrix=bt709,format=yuv420p`;
  runFfmpeg`-f rawvideo -pix_fmt rgba -s ${size} -r 20 -i ${rawPath}
    -f lavfi -i ${`sine=duration=${durationMs / 1000}:sample_rate=48000`} -vf ${filters} -fps_mode passthrough
    -c:v libx264 -crf 10 -g 8 -bf 0 -colorspace bt709 -color_primaries bt709 -color_trc bt709
    -color_range tv -c:a aac ${videoPath}`;
  runFfmpeg`-f rawvideo -pix_fmt rgba -s ${size} -i ${rawPath} -frames:v 1 ${photoPath}`;
  writeFileSync(corruptPath, 'not media');
  return { videoPath, photoPath, corruptPath };
}
