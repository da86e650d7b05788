import { parseProjectFile } from '../../src/domain/projectFileSchema';
import fixture from '../fixtures/projectVersion1.json';

test.each([
  ['an absolute media path', file => (file.project.sourceUri = '/cache/clip.mp4')],
  ['a media path outside the directory', file => (file.project.sourceUri = '../clip.mp4')],
  ['an unknown style', file => (file.effects[0].style = 'emoji')],
  ['a strength of 0', file => (file.effects[0].strength = 0)],
  ['a span that ends before it starts', file => (file.effects[0].startMs = 9000)],
  ['an effect without a track', file => file.tracks.pop()],
  ['a track without an effect', file => file.effects.shift()],
  ['two effects with one id', file => (file.effects[1].id = file.effects[0].id)],
  ['two tracks of one effect', file => (file.tracks[1].effectId = file.tracks[0].effectId)],
  ['a track without keyframes', file => (file.tracks[0].keyframes = [])],
  ['keyframes out of order', file => file.tracks[0].keyframes.reverse()],
  ['a box of negative width', file => (file.tracks[0].keyframes[0].w = -0.1)],
  ['a coordinate that is null', file => (file.strokes[0].points[1].x = null)],
  ['no format version', file => delete file.formatVersion],
])('a file with %s is damaged', (_name, mutate) => {
  const file = JSON.parse(JSON.stringify(fixture));
  mutate(file);
  expect(() => parseProjectFile(JSON.stringify(file))).toThrow(
    expect.objectContaining({ code: 'projectDamaged' }),
  );
});
