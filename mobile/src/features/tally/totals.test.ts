import { TALLY_ENTRY } from '../../../test/tallyFactories';
import { computeAdjustments, findDiscrepancy, sumSubtotals, type TallyItem } from './totals';

function sumLoadedChange(items: TallyItem[]) {
  return sumSubtotals(computeAdjustments(items, [TALLY_ENTRY, ...items])).load.tonnes;
}

test('sums tonnes without floating-point error', () => {
  const items = [0.1, 0.2].map((tonnes) => ({ ...TALLY_ENTRY, id: `${tonnes}`, tonnes }));
  expect(sumLoadedChange(items)).toBe(0.3);
});

test('counts only the last revision of a chain', () => {
  const first = { ...TALLY_ENTRY, id: 'a', replacesId: TALLY_ENTRY.id, tonnes: 80 };
  expect(sumLoadedChange([first, { ...first, id: 'b', replacesId: 'a', tonnes: 70 }])).toBe(-30);
});

test('ignores a revision of an unknown entry', () => {
  expect(sumLoadedChange([{ ...TALLY_ENTRY, id: 'a', replacesId: 'unknown' }])).toBe(0);
});

test.each([
  [995, undefined],
  [1005, undefined],
  [994.999, -5.001],
  [1005.001, 5.001],
])('1,000 t loaded and %d t discharged flags a difference of %s', (tonnes, expected) => {
  const totals = { load: { tonnes: 1000, pieces: 0 }, discharge: { tonnes, pieces: 0 } };
  expect(findDiscrepancy(totals, 0.5)?.difference).toBe(expected);
});

test('compares pieces if no tonnes were tallied', () => {
  const totals = { load: { tonnes: 0, pieces: 100 }, discharge: { tonnes: 0, pieces: 99 } };
  expect(findDiscrepancy(totals, 0.5)).toEqual({
    unit: 'pieces',
    difference: -1,
    differencePct: -1,
  });
});
