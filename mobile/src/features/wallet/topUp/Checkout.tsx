import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../../platform/PlatformContext';
import { ErrorState, Screen, ScreenHeader, useAndroidBack } from '../../../ui';

interface CheckoutProps {
  url: string;
  returnUrl: string;
  onClose: () => void;
}

/** The gateway's hosted page. Card details never reach the app. */
export function Checkout({ url, returnUrl, onClose }: CheckoutProps): ReactNode {
  const { t } = useTranslation('wallet');
  const { CheckoutView } = usePlatform();
  const [hasLoadError, setHasLoadError] = useState(false);
  useAndroidBack(onClose, useIsFocused());
  const title = t('topUp.checkoutTitle');
  return (
    <Screen scroll={false} header={<ScreenHeader title={title} onBack={onClose} />}>
      {hasLoadError ? (
        <ErrorState kind="network" onRetry={() => setHasLoadError(false)} />
      ) : (
        <CheckoutView
          url={url}
          returnUrl={returnUrl}
          title={title}
          onReturn={onClose}
          onLoadError={() => setHasLoadError(true)}
        />
      )}
    </Screen>
  );
}
