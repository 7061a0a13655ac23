import { addMember } from './support/actors';
import { createBooking } from './support/bookings';
import { expect, test } from './support/fixtures';

test('an operator plans a port call and bunkers, and the shipper sees only the route', async ({
  openApp,
}) => {
  const { carrier, shipper, voyage } = await createBooking('confirmed');
  const planPath = `/voyages/${voyage.id}/plan`;
  const page = await openApp(await addMember(carrier, 'operator'), planPath);
  await expect(page.getByText(/Suggested sea route/)).toBeVisible();
  await page.getByRole('button', { name: 'Edit plan' }).click();

  await page.getByRole('button', { name: 'Add port call' }).click();
  await page.getByRole('searchbox').click();
  await page.getByRole('searchbox').fill('Dakar');
  await page.getByRole('button', { name: /^Dakar/ }).click();
  await expect(page.getByRole('button', { name: 'Remove call at Dakar' })).toBeVisible();

  await page.getByRole('tab', { name: 'Speed and fuel' }).click();
  await page.getByLabel('Fuel per day', { exact: true }).fill('24');
  await page.getByLabel('Bunker on board', { exact: true }).fill('100');
  await expect(page.getByText(/Bunker is .* short/)).toBeVisible();
  await page.getByRole('button', { name: 'Save plan' }).click();
  await expect(page.getByRole('button', { name: 'Edit plan' })).toBeVisible();
  await expect(page.getByText('Short on arrival').filter({ visible: true })).toBeVisible();

  const shipperPage = await openApp(shipper, planPath);
  await expect(shipperPage.getByText('Dakar').first()).toBeVisible();
  await expect(shipperPage.getByText(/Bunker|Fuel/)).toHaveCount(0);
});

test('a waypoint added and dragged on the map lengthens the voyage', async ({ openApp }) => {
  const { carrier, voyage } = await createBooking();
  const path = { voyage_id: voyage.id };
  const page = await openApp(carrier, `/voyages/${voyage.id}/plan`);
  await page.getByRole('button', { name: 'Edit plan' }).click();
  const map = page.getByTestId('route-map').filter({ visible: true });
  const markers = map.getByRole('button', { name: /^Waypoint/ });
  await expect(markers.first()).toBeVisible();
  const markerCount = await markers.count();

  await map.click({ position: { x: 130, y: 120 } });
  await expect(markers).toHaveCount(markerCount + 1);
  const bounds = await map.boundingBox();
  if (!bounds) throw new Error('The map has no bounding box');
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(markers).toHaveCount(markerCount);
  await markers.last().hover();
  await page.mouse.down();
  await page.mouse.move(bounds.x + 130, bounds.y + 60, { steps: 5 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Save plan' }).click();

  await expect(page.getByText('Plan saved')).toBeVisible();
  const { distanceNm } = await carrier.api.get('/api/v1/voyages/{voyage_id}', { path });
  expect(distanceNm).toBeGreaterThan(voyage.distanceNm + 500);
});
