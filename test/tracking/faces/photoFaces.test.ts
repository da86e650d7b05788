import { createPhotoResults } from '../../../src/tracking/faces/photoFaces';
import { isMasked } from './scene';

describe('a weak detection on a photo', () => {
  const strongFace = { x: 0.2, y: 0.2, w: 0.3, h: 0.3, confidence: 0.9 };
  const weakFace = { x: 0.48, y: 0.3, w: 0.1, h: 0.1, confidence: 0.3 };

  test('is covered by the row of the face whose mask it lies under', () => {
    const results = createPhotoResults([strongFace, weakFace]);

    expect(results).toHaveLength(1);
    expect(isMasked(results, weakFace, 0)).toBe(true);
  });

  test('gets its own row elsewhere', () => {
    expect(createPhotoResults([strongFace, { ...weakFace, x: 0.8 }])).toHaveLength(2);
  });
});
