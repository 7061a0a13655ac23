import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Dot, Row, spacing, Stack, useTheme } from '../../ui';
import { ShipmentHero } from '../tracking';
import type { HomeVoyage } from './queries';

function VoyageHero({ voyage }: { voyage: HomeVoyage }): ReactNode {
  const { t } = useTranslation('home');
  const { loadPortDetails: from, dischargePortDetails: to } = voyage;
  return (
    <ShipmentHero
      voyage={{ ...voyage, vessel: { name: voyage.vesselName } }}
      subtitle={t('hero.route', { from: from.name, to: to.name })}
    />
  );
}

/** Pages sideways through `voyages`. Only the pages near the visible one load their track. */
export function VoyagePager({ voyages }: { voyages: readonly HomeVoyage[] }): ReactNode {
  const { t } = useTranslation('home');
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const [first] = voyages;
  if (first && voyages.length === 1) return <VoyageHero key={first.id} voyage={first} />;

  const pageIndex = Math.min(scrolledIndex, voyages.length - 1);
  return (
    <Stack gap="sm">
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialNumToRender={1}
        windowSize={3}
        data={voyages}
        extraData={width}
        // Each page has half of the gap on either side.
        style={{ marginHorizontal: -spacing.xs }}
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen below the top one can be laid out with no size.
          if (layout.width > 0) setWidth(layout.width);
        }}
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setScrolledIndex(width && Math.round(contentOffset.x / width))
        }
        renderItem={({ item }) => (
          <View style={{ width: width || undefined, paddingHorizontal: spacing.xs }}>
            <VoyageHero voyage={item} />
          </View>
        )}
      />
      <View
        accessible
        role="img"
        aria-label={t('hero.page', { number: pageIndex + 1, total: voyages.length })}
      >
        <Row justify="center">
          {voyages.map(({ id }, index) => (
            <Dot key={id} color={index === pageIndex ? colors.text : colors.inputBorder} />
          ))}
        </Row>
      </View>
    </Stack>
  );
}
