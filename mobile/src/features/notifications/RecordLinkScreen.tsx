import { CommonActions, StackActions, useNavigationState } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import { useCallback, useEffect, useEffectEvent, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { EmptyState, ErrorState, Screen, ScreenHeader } from '../../ui';
import { useAccount, useSession, useSessionActions } from '../session';
import { useMarkRead } from './queries';
import { getRecordRoute } from './recordRoute';

/** Resolves `keelway://open/...`: activates the record's organization, then shows the record. */
export function RecordLinkScreen({ navigation, route }: ScreenProps<'RecordLink'>): ReactNode {
  const { t } = useTranslation('notifications');
  const { switchOrganization } = useSessionActions();
  const activeOrganizationId = useSession()?.organizationId;
  const orgId = route.params.orgId ?? activeOrganizationId;
  const membership = useAccount().memberships.find((candidate) => candidate.orgId === orgId);
  const recordRoute = useMemo(() => getRecordRoute(route.params), [route.params]);
  const hasOtherScreens = useNavigationState(({ routes }) => routes.length > 2);

  // They show the previous organization's records. A form with unsaved changes asks first.
  const closeOtherScreens = useCallback(() => {
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name, key }) => name === 'Tabs' || key === route.key);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [navigation, route.key]);

  const markRead = useMarkRead();
  const markNotificationRead = useEffectEvent(() => {
    if (route.params.notificationId) markRead.mutate(route.params.notificationId);
  });

  const memberOrgId = membership?.orgId;
  useEffect(() => {
    if (!recordRoute || !memberOrgId) return;
    if (memberOrgId === activeOrganizationId) {
      markNotificationRead();
      navigation.dispatch(StackActions.replace(recordRoute.name, recordRoute.params));
    } else if (hasOtherScreens) {
      closeOtherScreens();
    } else {
      switchOrganization(memberOrgId);
    }
  }, [
    activeOrganizationId,
    closeOtherScreens,
    hasOtherScreens,
    memberOrgId,
    navigation,
    recordRoute,
    switchOrganization,
  ]);

  function renderContent(): ReactNode {
    if (!recordRoute) return <ErrorState kind="notFound" />;
    if (!membership) return <ErrorState kind="forbidden" />;
    if (orgId === activeOrganizationId || !hasOtherScreens) return null;
    return (
      <EmptyState
        icon={Building}
        title={t('link.title', { name: membership.organization.name })}
        message={t('link.message')}
        action={{ label: t('link.action'), onPress: closeOtherScreens }}
      />
    );
  }

  return <Screen header={<ScreenHeader />}>{renderContent()}</Screen>;
}
