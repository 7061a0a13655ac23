import { useMemo } from 'react';

import type { Schema } from '../../core/api/types';
import type { PortCall } from '../../core/portCall';
import { useQueuedEntries } from '../offline';
import { buildSofRows, isCurrent, isDeparture, type SofRow } from './rows';

/** The Statement of Facts of one port call, including the entries that are still queued. */
export interface Statement {
  voyageId: string;
  portCall: PortCall;
  port: Schema<'PortSummary'>;
  rows: SofRow[];
  /** The current rows. */
  events: SofRow[];
  /** The sailing from the load port. */
  departure: SofRow | undefined;
  signOff: Schema<'SofSignOffResponse'> | null;
  unpaidBookingReferences: string[];
}

export interface LoadedSof {
  data: Schema<'SofResponse'>;
  dataUpdatedAt: number;
}

export function useStatements(
  voyage: Schema<'VoyageResponse'>,
  { data: sof, dataUpdatedAt }: LoadedSof,
): Record<PortCall, Statement> {
  const items = useMemo(() => [...sof.load.entries, ...sof.discharge.entries], [sof]);
  const queuedEntries = useQueuedEntries(voyage.id, 'sof', { query: { dataUpdatedAt }, items });

  return useMemo(() => {
    const allRows = buildSofRows(sof, queuedEntries);
    const buildStatement = (portCall: PortCall): Statement => {
      const rows = allRows.filter((row) => row.portCall === portCall);
      return {
        voyageId: voyage.id,
        portCall,
        port: voyage[`${portCall}PortDetails`],
        rows,
        events: rows.filter(isCurrent),
        departure: allRows.find((row) => isCurrent(row) && isDeparture(row)),
        signOff: sof[portCall].signOff,
        unpaidBookingReferences: sof.unpaidBookingReferences,
      };
    };
    return { load: buildStatement('load'), discharge: buildStatement('discharge') };
  }, [voyage, sof, queuedEntries]);
}
