import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/useFormat';
import { RouteLine } from '../../ui';
import type { Port } from './queries';

interface PortRouteProps {
  from: Port;
  to: Port;
  distanceNm?: number | null;
  showCountries?: boolean;
}

export function PortRoute({ from, to, distanceNm, showCountries }: PortRouteProps): ReactNode {
  const format = useFormat();
  return (
    <RouteLine
      origin={from.name}
      destination={to.name}
      middle={distanceNm ? format.distance(distanceNm) : undefined}
      originCaption={showCountries ? format.country(from.country) : undefined}
      destinationCaption={showCountries ? format.country(to.country) : undefined}
    />
  );
}
