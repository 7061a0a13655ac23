import { act, fireEvent, screen } from '@testing-library/react-native';

import { pickDate } from '../../../test/pickDate';
import { fillField, pressText, renderForm } from '../../../test/renderForm';
import { i18n } from '../../i18n';
import {
  ChoiceChipsField,
  CountryField,
  DateRangeField,
  DateTimeField,
  PositionField,
  TonnesField,
} from '.';

function renderField(Field, createSchema, props = {}, value = '') {
  return renderForm({
    createShape: (fields) => ({ value: createSchema(fields) }),
    defaultValues: { value },
    renderFields: (control) => <Field control={control} name="value" label="Value" {...props} />,
  });
}

async function expectSavedValues({ onSubmit }, expected) {
  await pressText('Save');
  expect(onSubmit).toHaveBeenCalledWith(expected);
}

describe('TonnesField', () => {
  test('rewrites the text as understood on blur', async () => {
    await renderField(TonnesField, (fields) => fields.tonnes());
    await fillField('Value', '25k');
    expect(screen.getByLabelText('Value')).toHaveDisplayValue('25,000');
  });

  test('keeps its number when the language changes', async () => {
    await renderField(TonnesField, (fields) => fields.tonnes(), {}, '7,500.5');
    await act(() => i18n.changeLanguage('pt'));
    expect(screen.getByLabelText('Value')).toHaveDisplayValue('7.500,5');
    await act(() => i18n.changeLanguage('en'));
  });

  test.each([
    ['25.125 t', 25.125],
    ['25 125 t', 25_125],
  ])('saves the reading %s of ambiguous text', async (reading, value) => {
    const form = await renderField(TonnesField, (fields) => fields.tonnes());
    await fillField('Value', '25.125');
    await pressText(reading);
    await expectSavedValues(form, { value });
  });
});

test('PositionField shows how it read the text', async () => {
  await renderField(PositionField, (fields) => fields.position());
  await fillField('Value', '38-54.5N 122-20.0E');
  expect(screen.getByText("38°54.5'N 122°20.0'E")).toBeOnTheScreen();
});

test('ChoiceChipsField saves the value of the tapped chip', async () => {
  const options = [{ value: 'bulk', label: 'Bulk' }];
  const form = await renderField(ChoiceChipsField, (fields) => fields.choice(['bulk']), {
    options,
  });
  await pressText('Bulk');
  await expectSavedValues(form, { value: 'bulk' });
});

describe('CountryField', () => {
  test('finds a country ignoring accents', async () => {
    const form = await renderField(CountryField, (fields) => fields.selection());
    fireEvent.press(screen.getByLabelText('Value'));
    fireEvent.changeText(await screen.findByLabelText('Search'), 'turkiye');
    await pressText('Türkiye');
    await expectSavedValues(form, { value: 'TR' });
  });

  test('can be cleared', async () => {
    const createSchema = (fields) => fields.optional(fields.selection());
    const form = await renderField(CountryField, createSchema, { isClearable: true }, 'MT');
    await act(async () => fireEvent.press(screen.getByLabelText('Clear Value')));
    await expectSavedValues(form, { value: null });
  });
});

test('DateRangeField moves the end to a later start', async () => {
  const form = await renderForm({
    createShape: (fields) => ({ start: fields.date(), end: fields.date() }),
    defaultValues: { start: '2027-02-03', end: '2027-02-09' },
    renderFields: (control) => (
      <DateRangeField
        control={control}
        startName="start"
        endName="end"
        startLabel="Start"
        endLabel="End"
      />
    ),
  });
  pickDate('Start', '2027-02-12');
  await expectSavedValues(form, { start: '2027-02-12', end: '2027-02-12' });
});

describe('DateTimeField', () => {
  async function pickWallClock(timeZone, date, time) {
    const form = await renderField(
      DateTimeField,
      (fields) => fields.instant(),
      { timeZone },
      '2027-01-01T12:00:00Z',
    );
    pickDate('Value', date);
    pickDate('Value, time', time);
    return form;
  }

  test('reads the time in the zone of the port', async () => {
    const form = await pickWallClock('Asia/Singapore', '2027-01-11', '11:30');
    await expectSavedValues(form, { value: '2027-01-11T03:30:00.000Z' });
  });

  test('refuses a time that daylight saving skips', async () => {
    await pickWallClock('Europe/Amsterdam', '2027-03-28', '02:30');
    expect(screen.getByText(/there is no 02:30/)).toBeOnTheScreen();
  });

  test('offers both offsets of a repeated time', async () => {
    const form = await pickWallClock('Europe/Amsterdam', '2027-10-31', '02:30');
    await pressText('02:30 UTC+1');
    await expectSavedValues(form, { value: '2027-10-31T01:30:00.000Z' });
  });
});
