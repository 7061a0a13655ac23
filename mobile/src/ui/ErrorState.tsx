import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { getErrorKind, getErrorMessage, isRefusal, type ErrorKind } from './errorMessage';
import type { IconComponent } from './Icon';

const ICONS: Record<ErrorKind, IconComponent> = {
  offline: CloudOff,
  network: WifiOff,
  timeout: Hourglass,
  forbidden: Lock,
  notFound: SearchX,
  unexpected: TriangleAlert,
};

interface ErrorStateProps {
  error?: unknown;
  /** Defaults to the kind of `error`. */
  kind?: ErrorKind;
  onRetry?: () => void;
}

export function ErrorState({
  error,
  kind = getErrorKind(error),
  onRetry,
}: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ICONS[kind]}
      title={t(`errors.${kind}.title`)}
      message={error ? getErrorMessage(error, t) : t(`errors.${kind}.message`)}
      action={
        onRetry && !isRefusal(error) ? { label: t('actions.retry'), onPress: onRetry } : undefined
      }
    />
  );
}
