import type { MarketFilters } from './types';

/** The server's default. */
export const DEFAULT_RADIUS_NM = 500;

/** The filters behind each chip, in the chips' order. */
const GROUP_FIELDS = {
  nearPort: ['nearPort', 'radiusNm'],
  dates: ['dateFrom', 'dateTo'],
  vesselType: ['vesselType'],
  dwt: ['minDwt', 'maxDwt'],
  loadPort: ['loadPort'],
  dischargePort: ['dischargePort'],
  packaging: ['packaging'],
  quantity: ['minQuantityT', 'maxQuantityT'],
} as const satisfies Record<string, (keyof MarketFilters)[]>;

export type FilterGroup = keyof typeof GROUP_FIELDS;

export const FILTER_GROUPS = Object.keys(GROUP_FIELDS) as FilterGroup[];

export function getActiveGroups(filters: MarketFilters): FilterGroup[] {
  return FILTER_GROUPS.filter((group) =>
    GROUP_FIELDS[group].some((field) => field !== 'radiusNm' && filters[field]),
  );
}

export function hasCriteria(filters: MarketFilters): boolean {
  return Boolean(filters.text) || getActiveGroups(filters).length > 0;
}

export function clearGroups(filters: MarketFilters, groups: readonly FilterGroup[]): MarketFilters {
  const clearedFields = new Set<string>(groups.flatMap((group) => GROUP_FIELDS[group]));
  return Object.fromEntries(Object.entries(filters).filter(([field]) => !clearedFields.has(field)));
}

/** Drops empty values, so that equal searches share a query key. */
export function compactFilters(filters: MarketFilters): MarketFilters {
  const values = filters.nearPort ? filters : clearGroups(filters, ['nearPort']);
  return Object.fromEntries(Object.entries(values).filter(([, value]) => Boolean(value)));
}
