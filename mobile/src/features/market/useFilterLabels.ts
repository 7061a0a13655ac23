import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { usePort, type Port } from '../ports';
import { DEFAULT_RADIUS_NM, getActiveGroups, type FilterGroup } from './filterGroups';
import type { MarketFilters } from './types';

function usePortName(code: string | null | undefined, knownPorts: readonly Port[]): string {
  const knownPort = knownPorts.find((port) => port.code === code);
  const { data: port = knownPort } = usePort(knownPort ? '' : (code ?? ''));
  return port?.name ?? code ?? '';
}

/** Returns a function that describes the value of one of the active groups of `filters`. */
export function useFilterLabels(
  filters: MarketFilters,
  knownPorts: readonly Port[] = [],
): (group: FilterGroup) => string {
  const { t } = useTranslation('market');
  const format = useFormat();
  const nearPort = usePortName(filters.nearPort, knownPorts);
  const loadPort = usePortName(filters.loadPort, knownPorts);
  const dischargePort = usePortName(filters.dischargePort, knownPorts);
  const { radiusNm = DEFAULT_RADIUS_NM, dateFrom, dateTo, vesselType, packaging } = filters;

  function describeRange(
    min: number | null | undefined,
    max: number | null | undefined,
    formatValue: (value: number) => string,
  ): string {
    if (min && max)
      return t('filters.labels.range', { min: format.number(min), max: formatValue(max) });
    return min
      ? t('filters.labels.min', { min: formatValue(min) })
      : t('filters.labels.max', { max: formatValue(max ?? 0) });
  }

  function describeDates(): string {
    if (dateFrom && dateTo) return format.dateRange(dateFrom, dateTo);
    if (dateFrom) return t('filters.labels.dateFrom', { date: format.date(dateFrom) });
    return dateTo ? t('filters.labels.dateTo', { date: format.date(dateTo) }) : '';
  }

  const describers: Record<FilterGroup, () => string> = {
    nearPort: () =>
      radiusNm === DEFAULT_RADIUS_NM
        ? t('filters.labels.nearPort', { port: nearPort })
        : t('filters.labels.nearPortWithRadius', {
            port: nearPort,
            distance: format.distance(radiusNm),
          }),
    dates: describeDates,
    vesselType: () => (vesselType ? t(`types.${vesselType}`, { ns: 'fleet' }) : ''),
    dwt: () =>
      describeRange(filters.minDwt, filters.maxDwt, (dwt) =>
        t('listing.dwt', { dwt: format.number(dwt) }),
      ),
    loadPort: () => t('filters.labels.loadPort', { port: loadPort }),
    dischargePort: () => t('filters.labels.dischargePort', { port: dischargePort }),
    packaging: () => (packaging ? t(`packagings.${packaging}`) : ''),
    quantity: () => describeRange(filters.minQuantityT, filters.maxQuantityT, format.tonnes),
  };
  return (group) => describers[group]();
}

/** Returns a description of the text and of each active group of `filters`. */
export function useCriteriaLabels(filters: MarketFilters, knownPorts?: readonly Port[]): string[] {
  const { t } = useTranslation('market');
  const describeGroup = useFilterLabels(filters, knownPorts);
  const textLabels = filters.text ? [t('filters.labels.text', { text: filters.text })] : [];
  return [...textLabels, ...getActiveGroups(filters).map(describeGroup)];
}
