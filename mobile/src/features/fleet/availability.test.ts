import { SANTOS } from '../../../test/ports';
import { layOutAvailability } from './availability';

const TODAY = '2027-01-11';

function buildWindow(fromDate: string, toDate: string) {
  return { id: fromDate, fromDate, toDate, openPort: SANTOS.code, openPortDetails: SANTOS };
}

test('positions a window on a timeline of three months', () => {
  expect(layOutAvailability([buildWindow('2027-02-01', '2027-02-15')], TODAY)).toMatchObject({
    startDate: '2027-01-01',
    endDate: '2027-03-31',
    windows: [{ offset: 31 / 90, fraction: 15 / 90, daysUntilOpen: 21 }],
  });
});

test('extends the timeline to the month of the last window', () => {
  const { endDate } = layOutAvailability([buildWindow('2027-05-20', '2027-06-02')], TODAY);
  expect(endDate).toBe('2027-06-30');
});

test('clips a window that began before this month', () => {
  const { windows } = layOutAvailability([buildWindow('2026-12-01', TODAY)], TODAY);
  expect(windows).toMatchObject([{ offset: 0, fraction: 11 / 90 }]);
});

test('omits a window that has ended', () => {
  const { windows } = layOutAvailability([buildWindow('2027-01-01', '2027-01-10')], TODAY);
  expect(windows).toEqual([]);
});
