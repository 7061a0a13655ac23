import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildLaytimeTerms } from '../../../../test/laytimeFactories';
import { pickDate } from '../../../../test/pickDate';
import { fillField, pressText, renderForm } from '../../../../test/renderForm';
import type { LaytimeTerms } from './definitions';
import { LaytimeTermsField, laytimeTermsSchema } from './LaytimeTermsField';

async function renderField(terms: LaytimeTerms | null) {
  const { onSubmit } = await renderForm({
    createShape: () => ({ terms: laytimeTermsSchema }),
    defaultValues: { terms },
    renderFields: (control) => <LaytimeTermsField control={control} name="terms" currency="USD" />,
  });
  return async function submitForm() {
    await pressText('Save');
    await waitFor(() => expect(onSubmit).toHaveBeenCalled());
    return onSubmit.mock.calls[0][0].terms;
  };
}

test('a preset and four fields make complete terms', async () => {
  const submitForm = await renderField(null);
  await pressText('Add laytime terms');

  await pressText('SHEX');
  await fillField('Loading rate', '8,000');
  await fillField('Discharge rate', '6k');
  await fillField('Demurrage', '14000');
  await fillField('Despatch', '7000');
  await pressText('Use these terms');

  const exceptedWindow = { from: 'Sun 00:00', to: 'Mon 00:00' };
  expect(await submitForm()).toMatchObject({
    demurragePerDay: '14000.00',
    despatchPerDay: '7000.00',
    load: { rateTPerDay: 8000, exceptedWindow },
    discharge: { rateTPerDay: 6000, exceptedWindow },
    stoppageOverrides: [],
  });
});

test('editing one term keeps all the others', async () => {
  const terms = buildLaytimeTerms({
    despatchBasis: 'all_time_saved',
    isReversible: true,
    load: { rateTPerDay: 8000, turnTimeHours: 12, unlessSoonerCommenced: true },
    discharge: {
      allowedHours: 72,
      commencement: 'noon_rule',
      nextDayStart: '06:00',
      unlessUsed: true,
      exceptedWindow: { from: 'Sat 12:00', to: 'Mon 06:00' },
      holidays: ['2027-05-01'],
    },
    stoppageOverrides: [{ reason: 'weather', laytimePct: 50, demurragePct: 50 }],
  });
  const submitForm = await renderField(terms);

  await pressText('Edit terms');
  await pressText('More terms');
  await fillField('Demurrage', '15000');
  await pressText('Use these terms');

  expect(await submitForm()).toMatchObject({ ...terms, demurragePerDay: '15000.00' });
});

test('a picked time sets the start of the next working day', async () => {
  const load = { allowedHours: 48, commencement: 'noon_rule' } as const;
  const submitForm = await renderField(buildLaytimeTerms({ load }));
  await pressText('Edit terms');
  await pressText('More terms');

  pickDate('Start on the next working day', '06:30');
  await pressText('Use these terms');

  expect(await submitForm()).toMatchObject({ load: { nextDayStart: '06:30' } });
});

test('picked holidays are sorted and listed once', async () => {
  const submitForm = await renderField(buildLaytimeTerms());
  await pressText('Edit terms');
  await pressText('More terms');

  for (const date of ['2027-05-01', '2027-04-21', '2027-04-21']) {
    const [addLoadHoliday] = screen.getAllByText('Add holiday');
    fireEvent.press(addLoadHoliday!);
    fireEvent.changeText(screen.getByTestId('date-time-input'), date);
  }
  await pressText('Use these terms');

  expect(await submitForm()).toMatchObject({
    load: { holidays: ['2027-04-21', '2027-05-01'] },
    discharge: { holidays: [] },
  });
});

test('incomplete terms show their errors and are not applied', async () => {
  await renderField(null);
  await pressText('Add laytime terms');

  await fillField('Loading rate', '0.5');
  await pressText('Use these terms');

  expect(await screen.findByText(/at least 1/i)).toBeOnTheScreen();
  expect(screen.queryByText('Edit terms')).toBeNull();
});

test('removing the terms submits null', async () => {
  const submitForm = await renderField(buildLaytimeTerms());

  await pressText('Remove');

  expect(await submitForm()).toBeNull();
});
