import { useSocketEvent } from '../realtime';
import { useApiCache } from '../session';
import { ENQUIRIES_URL } from './queries';

/** Refetches the lists, the unread counts and the open thread when a message arrives. */
export function EnquiryService(): null {
  const cache = useApiCache();
  useSocketEvent('enquiry:message', () => cache.invalidate([ENQUIRIES_URL]));
  return null;
}
