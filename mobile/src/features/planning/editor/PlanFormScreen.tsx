import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ApiError } from '../../../core/api/errors';
import type { ScreenProps } from '../../../navigation/routes';
import {
  Button,
  ButtonRow,
  ErrorNotice,
  ForbiddenScreen,
  Notice,
  QueryScreen,
  Screen,
  ScreenHeader,
  SegmentedControl,
  showToast,
  spacing,
} from '../../../ui';
import { DiscardGuard, useFormSubmit } from '../../../ui/form';
import { usePlan, useSavePlan, type Plan } from '../queries';
import { FuelTab } from './FuelTab';
import { LiveTotals } from './LiveTotals';
import { RouteTab } from './RouteTab';
import { usePlanForm } from './usePlanForm';
import { useRouteEditor } from './useRouteEditor';

const TABS = ['route', 'fuel'] as const;

interface PlanEditorProps {
  /** The newest known version, which can be newer than the one being edited. */
  plan: Plan;
  onReload: () => void;
  onSaved: () => void;
}

function PlanEditor({ plan, onReload, onSaved }: PlanEditorProps): ReactNode {
  const { t } = useTranslation('planning');
  const [tab, setTab] = useState<(typeof TABS)[number]>('route');
  const [editedVersion, setEditedVersion] = useState(plan.version);
  const form = usePlanForm(plan);
  const { control } = form;
  const editor = useRouteEditor(control);
  const savePlan = useSavePlan(plan.voyageId);
  const { submit, isSubmitting, error } = useFormSubmit(
    form,
    async ({ route: { legs, ...canalOptions }, ...figures }) => {
      const savedPlan = await savePlan.mutateAsync({
        ...figures,
        ...canalOptions,
        // If this is not `editedVersion`, the user has pressed the button that overwrites it.
        version: plan.version,
        legs: legs.map(({ from, to, waypoints }) => ({
          fromPort: from.code,
          toPort: to.code,
          waypoints: waypoints.map(([lat, lon]): [number, number] => [lat, lon]),
        })),
      });
      setEditedVersion(savedPlan.version);
      // The saved values become the defaults, which turns the discard guard off.
      form.reset(form.getValues(), { keepValues: true });
    },
    onSaved,
  );
  const hasConflict = plan.version > editedVersion && !isSubmitting;
  // The conflict notice replaces the server's message for the same conflict.
  const isConflictError = error instanceof ApiError && error.code === 'plan_changed';

  async function validateAndSubmit(): Promise<void> {
    // Every field that can be invalid is on the fuel tab.
    if (await form.trigger()) submit();
    else setTab('fuel');
  }

  const header = (
    <>
      <ScreenHeader title={t('form.title')} subtitle={t('form.subtitle')} />
      <View style={styles.tabs}>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`form.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
    </>
  );
  const footer = (
    <>
      <LiveTotals control={control} />
      {hasConflict && <Notice tone="warning" message={t('conflict.message')} />}
      <ErrorNotice error={hasConflict && isConflictError ? null : error} />
      <ButtonRow>
        {hasConflict && <Button variant="muted" label={t('conflict.reload')} onPress={onReload} />}
        <Button
          fill
          label={t(hasConflict ? 'conflict.overwrite' : 'form.save')}
          loading={isSubmitting}
          disabled={editor.isRouting}
          onPress={() => void validateAndSubmit()}
        />
      </ButtonRow>
      <DiscardGuard control={control} />
    </>
  );
  return (
    <Screen header={header} footer={footer} scroll={tab === 'fuel'}>
      {tab === 'route' ? <RouteTab editor={editor} /> : <FuelTab control={control} />}
    </Screen>
  );
}

export function PlanFormScreen({ route, navigation }: ScreenProps<'PlanForm'>): ReactNode {
  const { t } = useTranslation('planning');
  const query = usePlan(route.params.voyageId);
  const [reloadCount, setReloadCount] = useState(0);

  function handleSaved(): void {
    showToast({ message: t('form.saved') });
    navigation.goBack();
  }

  return (
    <QueryScreen query={query} title={t('form.title')}>
      {(plan) =>
        plan.allowedActions.includes('edit') ? (
          <PlanEditor
            key={reloadCount}
            plan={plan}
            onReload={() => setReloadCount(reloadCount + 1)}
            onSaved={handleSaved}
          />
        ) : (
          <ForbiddenScreen title={t('form.title')} />
        )
      }
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
