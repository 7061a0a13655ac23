import type { Page } from '@playwright/test';

import type { Currency } from '../../mobile/src/core/money';
import { callDevRoute, type Actor } from './actors';

type PaymentStatus = 'succeeded' | 'failed' | 'pending';

export async function setGatewayStatus(
  providerRef: string | null,
  status: PaymentStatus,
): Promise<void> {
  await callDevRoute(`/payments/${providerRef}`, { status });
}

export async function fundWallet(
  { api }: Actor,
  amount: string,
  currency: Currency = 'USD',
): Promise<void> {
  const topUp = await api.post('/api/v1/top-ups', { body: { amount, currency, method: 'card' } });
  await setGatewayStatus(topUp.providerRef, 'succeeded');
  await api.get('/api/v1/transactions/{transaction_id}', { path: { transaction_id: topUp.id } });
}

/** Submits the top-up form, and chooses `status` on the fake gateway's checkout page. */
export async function payByCard(page: Page, status: PaymentStatus): Promise<void> {
  await page.getByRole('button', { name: 'Continue to payment' }).click();
  await page
    .frameLocator('iframe')
    .getByRole('button', { name: `Payment ${status}` })
    .click();
}
