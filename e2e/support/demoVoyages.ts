import type { Actor } from './actors';

export async function getDemoVoyageUrl(actor: Actor, loadPort: string, dischargePort: string) {
  const { items } = await actor.api.get('/api/v1/voyages', { query: { limit: 100 } });
  const voyage = items.find(
    (item) => item.loadPort === loadPort && item.dischargePort === dischargePort,
  );
  if (!voyage) throw new Error(`The demo has no voyage from ${loadPort} to ${dischargePort}`);
  return `/voyages/${voyage.id}`;
}
