import fc from 'fast-check';
import { createMaskIndex } from '../../src/domain/maskIndex';
import { parseProjectFile } from '../../src/domain/projectFileSchema';
import { createProjectFileSerializer } from '../../src/domain/projectFileSerializer';
import fixture from '../fixtures/projectVersion1.json';
import { PROPERTY_OPTIONS } from './editArbitraries';

const OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 1000 };
const FIXTURE_TEXT = JSON.stringify(fixture);

/** The keys that lead to each value inside `value`. */
function listKeyPaths(value: unknown): string[][] {
  return Object.entries(typeof value === 'object' && value ? value : {}).flatMap(([key, child]) => [
    [key],
    ...listKeyPaths(child).map(path => [key, ...path]),
  ]);
}

function expectUsable(file) {
  const maskIndex = createMaskIndex(file.effectSet);
  for (const { startMs, endMs } of file.effectSet.effects) {
    const regions = maskIndex.getRegionsAt(startMs / 2 + endMs / 2);
    // JSON turns NaN and Infinity into null.
    expect(JSON.stringify(regions.map(({ shape }) => shape))).not.toContain('null');
  }
  const text = [...createProjectFileSerializer().serializeProjectFile(file)].join('');
  expect(JSON.stringify(parseProjectFile(text))).toHaveLength(JSON.stringify(file).length);
}

function expectRejectedOrUsable(text: string) {
  let file;
  try {
    file = parseProjectFile(text);
  } catch (error) {
    expect(['projectDamaged', 'projectTooNew']).toContain(error.code);
    return;
  }
  expectUsable(file);
}

test('a file with any value replaced or removed is rejected, or can be drawn and saved', () => {
  const keyPath = fc.constantFrom(...listKeyPaths(fixture));
  const replacement = fc.oneof(fc.constant(undefined), fc.integer(), fc.jsonValue({ maxDepth: 1 }));
  fc.assert(
    fc.property(keyPath, replacement, (path, value) => {
      const file = JSON.parse(FIXTURE_TEXT);
      path.slice(0, -1).reduce((parent, key) => parent[key], file)[path[path.length - 1]] = value;
      expectRejectedOrUsable(JSON.stringify(file));
    }),
    OPTIONS,
  );
});

test('a file with any characters overwritten is rejected, or can be drawn and saved', () => {
  const characters = fc.string({ unit: fc.constantFrom(...'019-.e",:{}[] x\0'), maxLength: 3 });
  fc.assert(
    fc.property(fc.nat(FIXTURE_TEXT.length), fc.nat(3), characters, (index, count, inserted) =>
      expectRejectedOrUsable(
        FIXTURE_TEXT.slice(0, index) + inserted + FIXTURE_TEXT.slice(index + count),
      ),
    ),
    OPTIONS,
  );
});

test('a file that is cut short at any point is damaged', () => {
  fc.assert(
    fc.property(fc.nat(FIXTURE_TEXT.length - 1), length => {
      expect(() => parseProjectFile(FIXTURE_TEXT.slice(0, length))).toThrow(
        expect.objectContaining({ code: 'projectDamaged' }),
      );
    }),
    OPTIONS,
  );
});
