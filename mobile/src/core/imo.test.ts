import vectors from '../../../test-vectors/rules.json';
import { normalizeImo } from './imo';

test.each(vectors.imo)('normalizes "$input" to $expected', ({ input, expected }) => {
  expect(normalizeImo(input)).toBe(expected);
});
