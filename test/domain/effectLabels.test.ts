import { getNextLabelNumber } from '../../src/domain/effectLabels';

test('the next label number is above the highest one of the same kind', () => {
  const effects = [
    { kind: 'face', label: 'Face 3' },
    { kind: 'pen', label: 'Pen 7' },
  ];

  expect(getNextLabelNumber(effects, 'face')).toBe(4);
});
