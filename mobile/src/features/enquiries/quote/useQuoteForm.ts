import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CURRENCIES, MAX_DEPOSIT_PCT } from '../../../core/money';
import { useFormat } from '../../../i18n/useFormat';
import { useFieldSchemas, useZodForm } from '../../../ui/form';
import { laytimeTermsSchema } from '../../laytime';
import { useOrganization } from '../../session';
import type { Enquiry } from '../queries';

const HOUR_MS = 3_600_000;
const VALIDITY_HOURS = [6, 24, 72, 168];
const DEFAULT_VALIDITY_HOURS = 24;

export function useQuoteForm({ quoteDefaults: defaults }: Enquiry) {
  const { t } = useTranslation('enquiries', { keyPrefix: 'quote' });
  const fields = useFieldSchemas();
  const format = useFormat();
  const { defaultCurrency } = useOrganization();
  // A fixed start time keeps the request body, and so its idempotency key, the same on a retry.
  const [startTime] = useState(Date.now);
  const computeExpiry = (hours: number): string =>
    new Date(startTime + hours * HOUR_MS).toISOString();

  const schema = z.object({
    rate: fields.money(),
    currency: fields.choice(CURRENCIES),
    quantityT: fields.tonnes(),
    depositPct: fields.number({ min: 0, max: MAX_DEPOSIT_PCT, maxDecimals: 2 }),
    terms: fields.optional(fields.text()),
    laytimeTerms: laytimeTermsSchema,
    expiresAt: fields.instant(),
  });
  const form = useZodForm(schema, {
    rate: format.moneyInput(defaults.rate),
    currency: defaults.currency ?? defaultCurrency,
    quantityT: format.numberInput(defaults.quantityT),
    depositPct: format.numberInput(defaults.depositPct),
    terms: defaults.terms ?? '',
    laytimeTerms: defaults.laytimeTerms,
    expiresAt: computeExpiry(DEFAULT_VALIDITY_HOURS),
  });
  const expiryOptions = VALIDITY_HOURS.map((hours) => ({
    value: computeExpiry(hours),
    label: hours > 24 ? t('days', { count: hours / 24 }) : t('hours', { count: hours }),
  }));
  return { form, expiryOptions };
}
