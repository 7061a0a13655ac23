import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, fakeApi } from '../../../test/fakeApi';
import { renderElement, renderScreen } from '../../../test/renderScreen';
import type { Schema } from '../../core/api/types';
import { OrganizationProfileScreen } from './OrganizationProfileScreen';
import { OrganizationRow } from './OrganizationRow';

const PROFILE_URL = '/api/v1/organizations/org-2/profile';
const PARAMS = { organizationId: 'org-2' };
const PROFILE: Schema<'OrganizationProfileResponse'> = {
  id: 'org-2',
  name: 'Heron Bulk Lines',
  type: 'owner',
  country: 'GR',
  isVerified: true,
  createdAt: '2026-03-04T12:00:00Z',
  completedVoyageCount: 14,
};

test('shows the country and the completed voyages', async () => {
  fakeApi.on('get', PROFILE_URL, PROFILE);

  await renderScreen(OrganizationProfileScreen, { params: PARAMS });

  expect(await screen.findByText('Greece')).toBeOnTheScreen();
  expect(screen.getByText('14')).toBeOnTheScreen();
});

test('warns about an unverified organization', async () => {
  fakeApi.on('get', PROFILE_URL, { ...PROFILE, isVerified: false });

  await renderScreen(OrganizationProfileScreen, { params: PARAMS });

  expect(await screen.findByText(/hasn’t approved/)).toBeOnTheScreen();
});

test('reports an organization that is not visible', async () => {
  fakeApi.on('get', PROFILE_URL, createErrorResponse(404, 'not_found', 'Absent'));

  await renderScreen(OrganizationProfileScreen, { params: PARAMS });

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});

test('the row summarizes the profile and opens it', async () => {
  fakeApi.on('get', PROFILE_URL, PROFILE);
  const { getCurrentRoute } = await renderElement(<OrganizationRow organization={PROFILE} />);

  fireEvent.press(await screen.findByText('Verified owner · 14 voyages completed'));

  expect(getCurrentRoute()).toMatchObject({ name: 'OrganizationProfile', params: PARAMS });
});
