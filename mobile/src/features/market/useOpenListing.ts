import { useNavigation } from '@react-navigation/native';

import type { Listing } from './types';

export function useOpenListing(): (listing: Listing) => void {
  const navigation = useNavigation();
  return ({ voyageId, vesselId, cargoOrderId }) => {
    if (voyageId) navigation.navigate('Voyage', { voyageId, isListing: true });
    else if (vesselId) navigation.navigate('Vessel', { vesselId });
    else if (cargoOrderId) navigation.navigate('CargoOrder', { cargoOrderId });
  };
}
