import { memo, type ReactNode } from 'react';

import { Card } from '../../ui';
import { ListingSummary } from './ListingSummary';
import type { Listing } from './types';
import { useOpenListing } from './useOpenListing';

/** A voyage, open vessel or cargo order on the Market. Pressing it opens its detail screen. */
export const ListingCard = memo(function ListingCard({ listing }: { listing: Listing }): ReactNode {
  const openListing = useOpenListing();
  return (
    <Card onPress={() => openListing(listing)}>
      <ListingSummary listing={listing} />
    </Card>
  );
});
