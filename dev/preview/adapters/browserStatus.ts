import type { SubscribeToFlag } from '../../../mobile/src/platform/adapters';

export const subscribeToOnlineStatus: SubscribeToFlag = (listener) => {
  const controller = new AbortController();
  const notifyListener = (): void => listener(navigator.onLine);
  window.addEventListener('online', notifyListener, { signal: controller.signal });
  window.addEventListener('offline', notifyListener, { signal: controller.signal });
  notifyListener();
  return () => controller.abort();
};

export const subscribeToForegroundStatus: SubscribeToFlag = (listener) => {
  const notifyListener = (): void => listener(document.visibilityState === 'visible');
  document.addEventListener('visibilitychange', notifyListener);
  return () => document.removeEventListener('visibilitychange', notifyListener);
};
