import { useFormat } from '../../i18n/useFormat';
import type { Statement } from './queries';

type Placeholder = 'shipper' | 'carrier' | 'payer' | 'payee' | 'amount' | 'held' | 'refund';

/** The names and amounts that the sentences about `statement` interpolate. */
export function useStatementText(statement: Statement): Record<Placeholder, string> {
  const format = useFormat();
  const { shipperName: shipper, carrierName: carrier, currency } = statement;
  const isCarrierPaying = statement.payer === 'carrier';
  return {
    shipper,
    carrier,
    payer: isCarrierPaying ? carrier : shipper,
    payee: isCarrierPaying ? shipper : carrier,
    amount: format.money(statement.payableAmount, currency),
    held: format.money(statement.depositHeldAmount, currency),
    refund: format.money(statement.depositRefundableAmount, currency),
  };
}
