import { fitSegments } from './fitSegments';

test('starts each segment where the previous one ends', () => {
  expect(fitSegments([{ fraction: 0.25 }, { fraction: 0.25 }], 0.125)).toEqual([
    { start: 0.125, fraction: 0.25 },
    { start: 0.375, fraction: 0.25 },
  ]);
});

test('truncates segments that exceed the bar', () => {
  expect(fitSegments([{ fraction: 0.75 }, { fraction: 3 }])[1]).toEqual({
    start: 0.75,
    fraction: 0.25,
  });
});

test.each([NaN, -1])('treats a fraction of %d as zero', (fraction) => {
  expect(fitSegments([{ fraction }])).toEqual([{ start: 0, fraction: 0 }]);
});
