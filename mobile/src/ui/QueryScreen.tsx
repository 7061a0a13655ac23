import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { QueryFallback } from './QueryFallback';
import { getVisibleData } from './queryState';
import type { QueryViewProps } from './QueryView';
import { RefreshBannerContext } from './RetryNotice';
import { Screen, ScreenBannerContext } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface QueryScreenProps<Data> extends QueryViewProps<Data> {
  /** The header title while there is no data. */
  title: string;
}

/** Like `QueryView`, for a `children` function that returns a whole `Screen`. */
export function QueryScreen<Data>({
  query,
  title,
  skeleton,
  children,
}: QueryScreenProps<Data>): ReactNode {
  const { t } = useTranslation();
  const parentBanner = useContext(ScreenBannerContext);
  const data = getVisibleData(query);
  if (data === undefined) {
    return (
      <Screen header={<ScreenHeader title={title} />}>
        <QueryFallback query={query} skeleton={skeleton} />
      </Screen>
    );
  }
  const hasRefreshError = Boolean(query.error) && !query.isPaused;
  const banner = (
    <>
      {parentBanner}
      {hasRefreshError ? (
        <Banner
          message={t('errors.refreshFailed')}
          action={{ label: t('actions.retry'), onPress: () => void query.refetch() }}
        />
      ) : null}
    </>
  );
  return (
    <ScreenBannerContext value={banner}>
      <RefreshBannerContext value={hasRefreshError}>{children(data)}</RefreshBannerContext>
    </ScreenBannerContext>
  );
}
