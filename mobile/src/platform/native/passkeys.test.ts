import Constants from 'expo-constants';
import { Passkey } from 'react-native-passkey';

import { passkeys } from './passkeys';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { executionEnvironment: 'storeClient' },
  ExecutionEnvironment: { StoreClient: 'storeClient' },
}));
jest.mock('react-native-passkey', () => ({ Passkey: { isSupported: () => true, get: jest.fn() } }));

const OPTIONS = { challenge: 'c', timeout: 1, rpId: 'r', userVerification: 'required' } as const;

test('is unsupported in Expo Go', () => {
  expect([Constants.executionEnvironment, passkeys.isSupported]).toEqual(['storeClient', false]);
});

test('returns a cancellation as a result', async () => {
  jest.mocked(Passkey.get).mockRejectedValue({ error: 'UserCancelled', message: '' });

  await expect(passkeys.getCredential(OPTIONS)).resolves.toEqual({ failure: 'cancelled' });
});

test('throws an Error for a misconfigured build', async () => {
  jest.mocked(Passkey.get).mockRejectedValue({ error: 'BadConfiguration', message: '' });

  await expect(passkeys.getCredential(OPTIONS)).rejects.toThrow('BadConfiguration');
});
