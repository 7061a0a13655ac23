import type { Formatter } from '../../core/format/formatter';
import type { Enquiry } from './queries';

/** Returns the vessel and, if there is one, the cargo: `Baltic Heron · Soybeans 20,000 t`. */
export function describeSubject(
  { vesselName, commodity, quantityT }: Pick<Enquiry, 'vesselName' | 'commodity' | 'quantityT'>,
  format: Formatter,
): string {
  return quantityT === null
    ? vesselName
    : `${vesselName} · ${commodity} ${format.tonnes(quantityT)}`;
}
