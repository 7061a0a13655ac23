import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { z } from 'zod';

import { fillField, pressText, renderForm } from '../../../test/renderForm';
import { ApiError } from '../../core/api/errors';
import { TextField, TonnesField } from '.';

function renderVesselForm({ onSubmit = jest.fn(), onHoldRender = () => {} } = {}) {
  return renderForm({
    onSubmit,
    createShape: (fields) => ({
      imo: fields.imo(),
      holds: z.array(z.object({ capacityT: fields.tonnes() })),
    }),
    defaultValues: { imo: '9074729', holds: [{ capacityT: '5,000' }] },
    renderFields: (control) => (
      <>
        <TextField control={control} name="imo" label="IMO number" />
        <Profiler id="hold" onRender={onHoldRender}>
          <TonnesField control={control} name="holds.0.capacityT" label="Hold 1" />
        </Profiler>
      </>
    ),
  });
}

function rejectWithFields(fields) {
  return jest
    .fn()
    .mockRejectedValue(
      new ApiError({ status: 422, code: 'invalid', message: 'Check the form', fields }),
    );
}

const pressBack = () => act(async () => fireEvent.press(screen.getByLabelText('Back')));

test('saves the parsed values and leaves without asking', async () => {
  const { onSubmit, getRouteName } = await renderVesselForm();
  await fillField('Hold 1', '6k');
  await pressText('Save');
  expect(onSubmit).toHaveBeenCalledWith({ imo: '9074729', holds: [{ capacityT: 6000 }] });
  expect(getRouteName()).toBe('List');
});

test('does not save an invalid value', async () => {
  const { onSubmit } = await renderVesselForm();
  await fillField('IMO number', '9074728');
  await pressText('Save');
  expect(screen.getByText('Invalid IMO number')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('saves once on a double tap', async () => {
  const { onSubmit } = await renderVesselForm();
  await act(async () => {
    fireEvent.press(screen.getByText('Save'));
    fireEvent.press(screen.getByText('Save'));
  });
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('shows a server error at the field of its dotted path', async () => {
  await renderVesselForm({ onSubmit: rejectWithFields({ 'holds.0.capacityT': 'Above DWT' }) });
  await pressText('Save');
  expect(screen.getByLabelText('Hold 1')).toHaveProp('accessibilityHint', 'Above DWT');
});

test('shows a server error that has no field, and keeps the input', async () => {
  await renderVesselForm({ onSubmit: rejectWithFields({ holds: 'Too many holds' }) });
  await fillField('Hold 1', '7,000');
  await pressText('Save');
  expect(screen.getByText('Too many holds')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hold 1')).toHaveDisplayValue('7,000');
});

test('leaves an unchanged form without asking', async () => {
  const { getRouteName } = await renderVesselForm();
  await pressBack();
  expect(getRouteName()).toBe('List');
});

test.each([
  ['Keep editing', 'Form'],
  ['Discard', 'List'],
])('going back from a changed form and choosing %s ends on %s', async (choice, expected) => {
  const { getRouteName } = await renderVesselForm();
  await fillField('Hold 1', '7,000');
  await pressBack();
  await pressText(choice);
  expect(getRouteName()).toBe(expected);
});

test('a keystroke does not render another field', async () => {
  const onHoldRender = jest.fn();
  await renderVesselForm({ onHoldRender });
  onHoldRender.mockClear();
  await fillField('IMO number', '9');
  await fillField('IMO number', '98');
  expect(onHoldRender).not.toHaveBeenCalled();
});

test.each([
  ['9074729', 'playSuccess'],
  ['9074728', 'playError'],
])('submitting IMO number %s calls haptics.%s', async (imo, method) => {
  const { adapters } = await renderVesselForm();
  await fillField('IMO number', imo);
  await pressText('Save');
  expect(adapters.haptics[method]).toHaveBeenCalledTimes(1);
});
