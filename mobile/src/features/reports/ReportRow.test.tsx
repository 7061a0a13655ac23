import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, fakeApi } from '../../../test/fakeApi';
import { createFakeFiles } from '../../../test/fakeFiles';
import { renderElement } from '../../../test/renderScreen';
import { ReportRow } from './ReportRow';

const REPORT_URL = '/api/v1/voyages/v1/tally.pdf';

async function renderRow(hasUnsentEntries = false) {
  const files = createFakeFiles();
  await renderElement(
    <ReportRow kind="tally" recordId="v1" subject="M/V 海星" hasUnsentEntries={hasUnsentEntries} />,
    { adapters: { files } },
  );
  return { files, row: await screen.findByRole('button', { name: /Tally report/ }) };
}

test('shares the downloaded PDF under a safe file name', async () => {
  const { files, row } = await renderRow();

  fireEvent.press(row);

  await waitFor(() => expect(files.share).toHaveBeenCalledTimes(1));
  expect(files.download.mock.calls[0]?.[0].uri).toContain(REPORT_URL);
  expect(files.share.mock.calls[0]?.[0].name).toBe('tally-report-M-V-海星.pdf');
});

test('is disabled while the PDF downloads', async () => {
  const { files, row } = await renderRow();
  files.download.mockReturnValue(new Promise(() => undefined));

  fireEvent.press(row);

  expect(await screen.findByText('Preparing the PDF…')).toBeOnTheScreen();
  expect(row).toBeDisabled();
});

test('shows the reason for a failed download and shares nothing', async () => {
  const { files, row } = await renderRow();
  files.download.mockRejectedValue(new Error('HTTP 409'));
  fakeApi.on('get', REPORT_URL, createErrorResponse(409, 'conflict', 'Not ready yet'));

  fireEvent.press(row);

  expect(await screen.findByText('Couldn’t get the PDF. Tap to try again.')).toBeOnTheScreen();
  expect(await screen.findByText('Not ready yet')).toBeOnTheScreen();
  expect(files.share).not.toHaveBeenCalled();
});

test('is disabled offline', async () => {
  const { row } = await renderRow();

  act(() => onlineManager.setOnline(false));

  expect(await screen.findByText('PDF · needs a connection')).toBeOnTheScreen();
  expect(row).toBeDisabled();
});

test('warns that unsent entries are not in the PDF', async () => {
  await renderRow(true);

  expect(screen.getByText('PDF · without your unsent entries')).toBeOnTheScreen();
});
