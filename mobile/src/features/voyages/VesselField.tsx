import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { Notice, QueryView, Skeleton } from '../../ui';
import { SelectField, type FieldProps } from '../../ui/form';
import { getPagedItems, usePagedQuery } from '../session';

const PAGE_SIZE = 100;
const FIELD_HEIGHT = 72;

/** Picks a vessel of the organization's fleet. Its value is the vessel's id. */
export function VesselField<TValues extends FieldValues>(props: FieldProps<TValues>): ReactNode {
  const { t } = useTranslation(['voyages', 'fleet']);
  const format = useFormat();
  const navigation = useNavigation();
  const vesselId: string = useWatch({ control: props.control, name: props.name });
  const query = usePagedQuery('/api/v1/vessels', { query: { limit: PAGE_SIZE } });
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  // The picker searches on the device, so it needs every page.
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  const options = getPagedItems(query).map(({ id, name, type, dwt }) => ({
    value: id,
    label: name,
    description: `${t(`fleet:types.${type}`)} · ${t('vessel.dwt', { dwt: format.number(dwt) })}`,
  }));
  return (
    <QueryView query={query} skeleton={<Skeleton height={FIELD_HEIGHT} />}>
      {() => (
        <>
          {options.length === 0 && (
            <Notice
              message={t('form.noVessels')}
              action={{
                label: t('form.addVessel'),
                onPress: () => navigation.navigate('VesselForm'),
              }}
            />
          )}
          <SelectField
            {...props}
            options={options}
            hint={options.find((option) => option.value === vesselId)?.description}
            placeholder={t('form.chooseVessel')}
            emptyMessage={t('form.noVessels')}
          />
        </>
      )}
    </QueryView>
  );
}
