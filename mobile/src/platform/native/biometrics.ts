import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';

import type { Biometrics } from '../authentication';

export const biometrics: Biometrics = {
  checkEnrollment: isEnrolledAsync,
  verifyUser: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
