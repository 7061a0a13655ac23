import * as Sentry from '@sentry/react-native';

import { initCrashReporting, setCrashReportUser } from './crashReporting';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), setUser: jest.fn() }));
beforeEach(() => jest.clearAllMocks());

function getOptions() {
  initCrashReporting('https://key@sentry.example/1');
  return jest.mocked(Sentry.init).mock.calls[0][0];
}

function sendEvent(event: Partial<Sentry.ErrorEvent>) {
  return getOptions().beforeSend?.({ type: undefined, ...event }, {}) as Sentry.ErrorEvent;
}

test('stays off without a DSN', () => {
  initCrashReporting(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('records no breadcrumbs or default personal data', () => {
  expect(getOptions()).toMatchObject({ maxBreadcrumbs: 0, sendDefaultPii: false });
});

test('identifies the user by id only', () => {
  setCrashReportUser('user-1');

  expect(Sentry.setUser).toHaveBeenCalledWith({ id: 'user-1' });
});

test('drops every field that can hold personal data', () => {
  const event = sendEvent({
    user: { id: 'user-1', email: 'secret', ip_address: 'secret' },
    request: { url: 'secret', data: 'secret' },
    breadcrumbs: [{ message: 'secret' }],
    extra: { position: 'secret' },
    contexts: { device: { name: 'secret', model: 'Pixel 9' } },
    exception: { values: [{ type: 'ApiError', value: 'secret' }] },
  });

  expect(JSON.stringify(event)).not.toContain('secret');
  expect(event.user).toEqual({ id: 'user-1' });
});

test.each([
  'ana@granaria.example',
  'https://api.keelway.example/track/abc',
  'eyJhbGciOiJIUzI1NiJ9.eyJqdGkiOiIxIn0.c2ln',
  '-23.9608',
  '{"accountName": "Ana Duarte"}',
])('redacts %s from an error message', (text) => {
  const event = sendEvent({ exception: { values: [{ type: 'Error', value: `Bad ${text}` }] } });

  expect(event.exception?.values?.[0].value).toBe('Bad […]');
});
