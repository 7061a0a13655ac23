import { useNavigation } from '@react-navigation/native';
import { Fragment, useEffect, useEffectEvent, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import type { ScreenProps } from '../../navigation/routes';
import { Button, Card, ForbiddenScreen, QueryScreen } from '../../ui';
import { FieldRow, FormScreen, TonnesField } from '../../ui/form';
import { useVoyage } from '../voyages/queries';
import { HoldBar } from './HoldBar';
import { buildPlan, type Stowage } from './plan';
import { PlanDrawing, PlanWarnings } from './PlanOverview';
import { useSaveStowage, useStowage, useSuggestStowage } from './queries';
import { useStowageForm } from './useStowageForm';

export function StowageFormScreen({ route }: ScreenProps<'StowageForm'>): ReactNode {
  const { voyageId, start } = route.params;
  const { t } = useTranslation('stowage');
  const voyageQuery = useVoyage(voyageId);
  const stowageQuery = useStowage(voyageId);
  return (
    <QueryScreen query={voyageQuery} title={t('edit')}>
      {(voyage) => (
        <QueryScreen query={stowageQuery} title={t('edit')}>
          {(stowage) =>
            stowage.allowedActions.includes('edit') ? (
              <StowageForm
                // The fields are rebuilt if a hold or a booking is added or removed.
                key={[...stowage.holds, ...stowage.bookings].map(({ id }) => id).join()}
                voyage={voyage}
                stowage={stowage}
                startsWithSuggestion={start === 'suggestion'}
              />
            ) : (
              <ForbiddenScreen title={t('edit')} />
            )
          }
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

interface StowageFormProps {
  voyage: Schema<'VoyageResponse'>;
  stowage: Stowage;
  startsWithSuggestion: boolean;
}

function StowageForm({ voyage, stowage, startsWithSuggestion }: StowageFormProps): ReactNode {
  const { t } = useTranslation('stowage');
  const navigation = useNavigation();
  const { form, parseLines, setLines } = useStowageForm(stowage);
  const { control } = form;
  const saving = useSaveStowage(voyage.id);
  const suggestion = useSuggestStowage(voyage.id);
  const plan = buildPlan(stowage, parseLines(useWatch({ control, name: 'tonnes' })));
  const BookingFields = plan.bookings.length === 2 ? FieldRow : Fragment;

  function applySuggestion(): void {
    suggestion.mutate(undefined, { onSuccess: ({ lines }) => setLines(lines) });
  }
  const applyInitialSuggestion = useEffectEvent(applySuggestion);
  useEffect(() => {
    if (startsWithSuggestion) applyInitialSuggestion();
  }, [startsWithSuggestion]);

  return (
    <FormScreen
      form={form}
      title={t('edit')}
      subtitle={voyage.vessel.name}
      headerTrailing={
        <Button
          compact
          variant="outline"
          label={t('suggest')}
          loading={suggestion.isPending}
          onPress={applySuggestion}
        />
      }
      submitLabel={t('form.save')}
      isSubmitDisabled={suggestion.isPending}
      onSubmit={(body) => saving.mutateAsync(body)}
      onSuccess={() =>
        navigation.navigate(
          'VoyageOperations',
          { voyageId: voyage.id, section: 'stowage' },
          { pop: true },
        )
      }
    >
      <PlanDrawing vesselType={voyage.vessel.type} plan={plan} />
      {plan.holds.map((hold) => (
        <Card key={hold.id} gap="md">
          <HoldBar hold={hold} emptyLabel={t('empty')} />
          <BookingFields>
            {plan.bookings.map(({ id, name }) => (
              <TonnesField
                key={id}
                control={control}
                name={`tonnes.${hold.id}.${id}`}
                label={name}
                aria-label={t('form.field', { name, number: hold.number })}
              />
            ))}
          </BookingFields>
        </Card>
      ))}
      <PlanWarnings plan={plan} />
    </FormScreen>
  );
}
