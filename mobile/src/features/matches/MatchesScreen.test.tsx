import { fireEvent, screen } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import {
  buildCargoListing,
  buildListing,
  buildMatchList,
  buildVesselListing,
} from '../../../test/marketFactories';
import { renderElement, renderScreen } from '../../../test/renderScreen';
import { MatchesCard } from './MatchesCard';
import { MatchesScreen } from './MatchesScreen';
import type { Match } from './queries';

const CARGO_MATCHES_URL = '/api/v1/cargo-orders/cargo-1/matches';
const SUBJECT = { cargoOrderId: 'cargo-1' };
const MATCH: Match = {
  listing: buildVesselListing(),
  reason: {
    loadDistanceNm: 310,
    dischargeDistanceNm: null,
    arrivalDate: '2027-02-01',
    daysBeforeLaycan: 2,
  },
  allowedActions: ['enquire', 'book'],
};

function renderMatch(overrides: Partial<Match>) {
  fakeApi.on('get', CARGO_MATCHES_URL, buildMatchList([{ ...MATCH, ...overrides }]));
  return renderScreen(MatchesScreen, { params: SUBJECT });
}

test.each([
  [{}, 'Open 310 nm away, arrives 2 days before laycan'],
  [{ loadDistanceNm: 0, daysBeforeLaycan: 1 }, 'Open at the load port, ready 1 day before laycan'],
  [
    { loadDistanceNm: 0, dischargeDistanceNm: 0, daysBeforeLaycan: 0 },
    /^Same ports, ready 1 Feb.*, within laycan$/,
  ],
  [{ dischargeDistanceNm: 90 }, /^Loads 310 nm and discharges 90 nm away/],
])('states reason %# in plain words', async (reason, text) => {
  await renderMatch({ reason: { ...MATCH.reason, ...reason } });

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test.each([
  ['Book', buildListing(), 'BookingRequest', { voyageId: 'voyage-1' }],
  ['Book', buildVesselListing(), 'BookingRequest', { vesselId: 'vessel-1' }],
  ['Enquire', buildListing(), 'EnquiryForm', { voyageId: 'voyage-1' }],
])('%s passes both ids', async (label, listing, name, ids) => {
  const { getCurrentRoute } = await renderMatch({ listing });

  fireEvent.press(await screen.findByText(label));

  expect(getCurrentRoute()?.name).toBe(name);
  expect(getCurrentRoute()?.params).toEqual({ ...SUBJECT, ...ids });
});

test('offers a vessel for a cargo', async () => {
  const match: Match = { ...MATCH, listing: buildCargoListing(), allowedActions: ['offer'] };
  fakeApi.on('get', '/api/v1/vessels/vessel-9/matches', buildMatchList([match]));
  const { getCurrentRoute } = await renderScreen(MatchesScreen, {
    params: { vesselId: 'vessel-9' },
  });

  fireEvent.press(await screen.findByText('Offer a vessel'));

  expect(getCurrentRoute()).toMatchObject({
    name: 'EnquiryForm',
    params: { vesselId: 'vessel-9', cargoOrderId: 'cargo-1' },
  });
});

test.each([
  [true, 'No ship fits yet'],
  [false, 'Nothing to match'],
])('explains an empty list when isMatchable is %s', async (isMatchable, title) => {
  fakeApi.on('get', CARGO_MATCHES_URL, buildMatchList([], isMatchable));

  await renderScreen(MatchesScreen, { params: SUBJECT });

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('the card counts the matches and opens them', async () => {
  fakeApi.on('get', CARGO_MATCHES_URL, buildMatchList([MATCH]));
  const { getCurrentRoute } = await renderElement(<MatchesCard subject={SUBJECT} />);

  fireEvent.press(await screen.findByText('1 ship fits this cargo'));

  expect(getCurrentRoute()).toMatchObject({ name: 'Matches', params: SUBJECT });
});

test('does not state an exact count when the list is full', async () => {
  fakeApi.on('get', CARGO_MATCHES_URL, { ...buildMatchList([MATCH]), isAtLimit: true });

  await renderElement(<MatchesCard subject={SUBJECT} />);

  expect(await screen.findByText(/or more ships fit this cargo/)).toBeOnTheScreen();
});
