import { signIn } from '../support/actors';
import { expect, test } from '../support/fixtures';
import { storeEntries } from '../support/queue';

test('notifications', async ({ openApp, capture }) => {
  const page = await openApp(await signIn('ana@granaria.example'), '/notifications');
  await expect(page.getByRole('button', { name: /\d\d:\d\d$/ }).first()).toBeVisible();
  await capture(page, 'notifications');
});

test('unsent entries', async ({ openApp, capture }) => {
  const carrier = await signIn('ravi@selat.example');
  const { items } = await carrier.api.get('/api/v1/voyages', { query: { group: 'active' } });
  const page = await openApp(carrier, '/unsent-entries');
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await capture(page, 'unsent-entries-empty');

  const voyageId = items[0]?.id ?? '';
  const event = { kind: 'sof', portCall: 'load', at: new Date().toISOString() };
  const reportedAt = new Date(Date.now() + 86_400_000).toISOString();
  const position = { kind: 'position', lat: -24, lon: -46.3, reportedAt, source: 'manual' };
  await storeEntries(page, carrier, [{ voyageId, label: '24°00.0′S 046°18.0′W', item: position }]);
  await expect(page.getByText('Not accepted')).toBeVisible();

  await page.route('**/entries', (route) => route.abort('internetdisconnected'));
  await storeEntries(page, carrier, [
    { voyageId, label: 'NOR tendered', item: { ...event, type: 'nor_tendered' } },
    { voyageId, label: 'Berthed', item: { ...event, type: 'berthed' } },
  ]);
  await expect(page.getByText('Berthed')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await capture(page, 'unsent-entries');
  await page.getByRole('button', { name: 'Discard' }).last().click();
  await capture(page, 'unsent-entry-discard');
});
