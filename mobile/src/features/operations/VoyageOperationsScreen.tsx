import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../core/api/types';
import type { ScreenProps, VoyageSection } from '../../navigation/routes';
import {
  ErrorState,
  MAX_CONTENT_WIDTH,
  QueryScreen,
  Screen,
  ScreenBannerContext,
  ScreenHeader,
  spacing,
} from '../../ui';
import { useVoyageRoom } from '../realtime';
import { useVoyage } from '../voyages/queries';
import { SectionChips } from './SectionChips';
import { SectionPrefetch } from './SectionPrefetch';
import { SECTIONS } from './sections';

export function VoyageOperationsScreen({ route }: ScreenProps<'VoyageOperations'>): ReactNode {
  const { voyageId, section, failedEntryId } = route.params;
  const { t } = useTranslation('operations');
  const query = useVoyage(voyageId);
  useVoyageRoom(query.data?.isFollowing ? voyageId : null);
  return (
    <QueryScreen query={query} title={t(`sections.${section}.title`)}>
      {(voyage) => (
        <SectionScreen voyage={voyage} section={section} failedEntryId={failedEntryId} />
      )}
    </QueryScreen>
  );
}

interface SectionScreenProps {
  voyage: Schema<'VoyageResponse'>;
  section: VoyageSection;
  failedEntryId?: string;
}

function SectionScreen({ voyage, section, failedEntryId }: SectionScreenProps): ReactNode {
  const { t } = useTranslation('operations');
  const banner = useContext(ScreenBannerContext);
  const { Content } = SECTIONS[section];
  const header = (
    <ScreenHeader title={voyage.vessel.name} subtitle={t(`sections.${section}.title`)} />
  );
  if (!voyage.isFollowing) {
    return (
      <Screen header={header}>
        <ErrorState kind="notFound" />
      </Screen>
    );
  }

  const bannerAndChips = (
    <>
      {banner}
      <View style={styles.chips}>
        <SectionChips voyage={voyage} selected={section} />
      </View>
    </>
  );
  return (
    <ScreenBannerContext value={bannerAndChips}>
      <SectionPrefetch voyage={voyage} />
      <Content key={voyage.id} voyage={voyage} header={header} failedEntryId={failedEntryId} />
    </ScreenBannerContext>
  );
}

const styles = StyleSheet.create({
  chips: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
