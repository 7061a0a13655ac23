import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, showToast, SwitchRow } from '../../ui';
import { useUpdateVessel, type Vessel } from './queries';

export function OfferSwitch({ vessel }: { vessel: Vessel }): ReactNode {
  const { t } = useTranslation('fleet');
  const updateVessel = useUpdateVessel(vessel.id);

  function setListed(listed: boolean): void {
    const message = t(listed ? 'detail.offered' : 'detail.withdrawn', { name: vessel.name });
    updateVessel.mutate({ listed }, { onSuccess: () => showToast({ message }) });
  }

  return (
    <ListGroup>
      <SwitchRow
        title={t('fields.listed')}
        subtitle={t('form.listedHint')}
        value={updateVessel.isPending ? !vessel.listed : vessel.listed}
        disabled={updateVessel.isPending}
        onValueChange={setListed}
      />
    </ListGroup>
  );
}
