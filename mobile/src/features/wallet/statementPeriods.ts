import dayjs from 'dayjs';

/** Inclusive calendar dates. An omitted end is open. */
export interface StatementPeriod {
  fromDate?: string;
  toDate?: string;
}

export const STATEMENT_PERIOD_NAMES = ['thisMonth', 'lastMonth', 'thisYear', 'allTime'] as const;

const DATE_FORMAT = 'YYYY-MM-DD';

export function getStatementPeriod(
  name: (typeof STATEMENT_PERIOD_NAMES)[number],
  today: string,
): StatementPeriod {
  const monthStart = dayjs(today).startOf('month');
  switch (name) {
    case 'thisMonth':
      return { fromDate: monthStart.format(DATE_FORMAT) };
    case 'lastMonth':
      return {
        fromDate: monthStart.subtract(1, 'month').format(DATE_FORMAT),
        toDate: monthStart.subtract(1, 'day').format(DATE_FORMAT),
      };
    case 'thisYear':
      return { fromDate: monthStart.startOf('year').format(DATE_FORMAT) };
    case 'allTime':
      return {};
  }
}
