import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../features/session';
import { usePlatform } from '../platform/PlatformContext';
import { EmptyState, Screen, Stack, UiProvider } from '../ui';
import { ErrorBoundary } from './ErrorBoundary';

interface CrashScreenProps {
  onRestart: () => void;
  onReady?: () => void;
}

function CrashScreen({ onRestart, onReady }: CrashScreenProps): ReactNode {
  const { t } = useTranslation('app');
  // After a crash at startup, the splash screen would otherwise hide this one.
  useEffect(() => onReady?.(), [onReady]);
  return (
    <UiProvider>
      <Screen>
        <Stack fill justify="center">
          <EmptyState
            icon={TriangleAlert}
            title={t('crash.title')}
            message={t('crash.message')}
            action={{ label: t('crash.restart'), onPress: onRestart }}
          />
        </Stack>
      </Screen>
    </UiProvider>
  );
}

interface CrashBoundaryProps {
  onReady?: () => void;
  children: ReactNode;
}

/** Recovers from render errors outside any screen, and labels crash reports with the user's id. */
export function CrashBoundary({ onReady, children }: CrashBoundaryProps): ReactNode {
  const { setCrashReportUser } = usePlatform();
  const userId = useSession()?.account.user.id ?? null;
  useEffect(() => setCrashReportUser(userId), [setCrashReportUser, userId]);
  return (
    <ErrorBoundary renderFallback={(retry) => <CrashScreen onRestart={retry} onReady={onReady} />}>
      {children}
    </ErrorBoundary>
  );
}
