import {
  getBlurSigma,
  getCellSize,
  getSafeAppearance,
  isActiveAt,
} from '../../src/domain/effectRules';

const SIZE = { width: 1920, height: 1080 };
const DEFAULTS = { style: 'mosaic', strength: 60 };

function createKeyframes(...sidesPx) {
  return sidesPx.map((side, tMs) => ({ x: 0, y: 0, w: side / 1920, h: side / 1080, tMs }));
}

test('the cell size is the short side times the strength over 1000', () => {
  expect(getCellSize(SIZE, 60)).toBe(65);
});

test('a cell is never smaller than 4 pixels', () => {
  expect(getCellSize(SIZE, 1)).toBe(4);
});

test('the blur sigma is the short side times the strength over 2000', () => {
  expect(getBlurSigma(SIZE, 50)).toBe(27);
});

test('a frame with a fractional timestamp belongs to a span that was truncated', () => {
  expect(isActiveAt({ startMs: 0, endMs: 33 }, 33.33)).toBe(true);
});

test('the frame after a span does not belong to it', () => {
  expect(isActiveAt({ startMs: 0, endMs: 34 }, 66.67)).toBe(false);
});

describe('the appearance of a new tracked effect', () => {
  test('keeps the defaults for a small box', () => {
    expect(getSafeAppearance('face', createKeyframes(200), SIZE, DEFAULTS)).toEqual({
      ...DEFAULTS,
      automaticAdjustment: null,
    });
  });

  test('is raised just until the largest box is 6 cells long', () => {
    expect(getSafeAppearance('face', createKeyframes(100, 515), SIZE, DEFAULTS)).toEqual({
      style: 'mosaic',
      strength: 80,
      automaticAdjustment: 'strengthRaised',
    });
  });

  test('is solid for a face of more than 10 cells at full strength', () => {
    expect(getSafeAppearance('face', createKeyframes(1100), SIZE, DEFAULTS)).toMatchObject({
      style: 'solid',
      automaticAdjustment: 'solidApplied',
    });
  });

  test('stops at full strength for a large target', () => {
    expect(getSafeAppearance('target', createKeyframes(1100), SIZE, DEFAULTS)).toMatchObject({
      style: 'mosaic',
      strength: 100,
    });
  });
});
