import { normalizeSignature } from './signature';

test('fits points outside the pad into the grid, in proportion', () => {
  expect(
    normalizeSignature([
      [
        [-20, 10],
        [180, 60.4],
      ],
    ]),
  ).toEqual([
    [
      [0, 0],
      [1000, 252],
    ],
  ]);
});

test('thins a long signature to the point limit', () => {
  const stroke = Array.from({ length: 3000 }, (_, index) => [index, index % 90]);

  expect(normalizeSignature([stroke, stroke]).flat()).toHaveLength(1500);
});
