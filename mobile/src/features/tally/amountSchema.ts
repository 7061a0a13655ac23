import type { z } from 'zod';

import type { FieldSchemas } from '../../ui/form';

const MAX_PIECE_COUNT = 100_000_000;

type AmountShape = Record<'tonnes' | 'pieces', z.ZodType<number | null, string>>;

export function buildAmountShape(fields: FieldSchemas): AmountShape {
  return {
    tonnes: fields.optional(fields.tonnes()),
    pieces: fields.optional(fields.number({ max: MAX_PIECE_COUNT })),
  };
}
