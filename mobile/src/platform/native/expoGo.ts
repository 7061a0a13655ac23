import Constants, { ExecutionEnvironment } from 'expo-constants';

/** Expo Go has neither the app's native configuration nor its third-party native modules. */
export const isExpoGo = Constants.executionEnvironment === ExecutionEnvironment.StoreClient;
