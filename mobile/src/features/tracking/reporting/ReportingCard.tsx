import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../../platform/PlatformContext';
import { ConfirmSheet, ListGroup, Notice, SwitchRow } from '../../../ui';
import { useErrorToast, useUser } from '../../session';
import type { TrackedVoyage } from '../queries';
import { useReporting } from './useReporting';

/** Makes this phone the reporting device of a voyage in progress. */
export function ReportingCard({ voyage }: { voyage: TrackedVoyage }): ReactNode {
  const { t } = useTranslation('tracking', { keyPrefix: 'reporting' });
  const { isSharingLocation } = useUser();
  const { device } = usePlatform();
  const showErrorToast = useErrorToast();
  const { permission, isReporting, otherReporterName: name, start, stop } = useReporting(voyage);
  const [isExplaining, setIsExplaining] = useState(false);

  function closeSheet(): void {
    setIsExplaining(false);
    start.reset();
  }

  if (permission === undefined || permission === 'unsupported') return null;
  if (permission === 'denied') {
    const onPress = (): void => void device.openSettings().catch(showErrorToast);
    return <Notice message={t('denied')} action={{ label: t('openSettings'), onPress }} />;
  }
  const ownStatus = t(isReporting ? 'on' : 'off');
  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('title')}
          subtitle={name === null ? ownStatus : t('other', { name })}
          value={isReporting}
          onValueChange={(isOn) => (isOn ? setIsExplaining(true) : stop())}
        />
      </ListGroup>
      <ConfirmSheet
        visible={isExplaining}
        title={t('title')}
        message={t('explanation')}
        confirmLabel={t('confirm')}
        loading={start.isPending}
        error={start.error}
        onClose={closeSheet}
        onConfirm={() => start.mutate(undefined, { onSuccess: closeSheet })}
      >
        {!isSharingLocation && <Notice message={t('sharing')} />}
        {name !== null && <Notice tone="warning" message={t('takeOver', { name })} />}
      </ConfirmSheet>
    </>
  );
}
