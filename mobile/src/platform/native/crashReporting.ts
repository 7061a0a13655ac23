import { init, setUser, type ErrorEvent, type Exception } from '@sentry/react-native';

const SENSITIVE_PATTERNS = [
  /[a-z][a-z\d+.-]*:\/\/\S+|\/api\/\S+/gi, // URLs
  /[^\s@]+@[^\s@]+/g, // E-mail addresses
  /eyJ[\w.-]+/g, // Session tokens
  /-?\d{1,3}\.\d{2,}/g, // Coordinates
  /[{[].*[}\]]/gs, // Serialized bodies
];
const MAX_MESSAGE_LENGTH = 500;

function redactException({ type, value = '', stacktrace, mechanism }: Exception): Exception {
  // The message of an ApiError is written for the user and can name people or records.
  const message = type === 'ApiError' ? '' : value.slice(0, MAX_MESSAGE_LENGTH);
  return {
    type,
    value: SENSITIVE_PATTERNS.reduce((text, pattern) => text.replace(pattern, '[…]'), message),
    stacktrace,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  };
}

/** Copies only the listed fields, so that a field which a later SDK adds is not sent. */
function sanitizeEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    user: event.user?.id === undefined ? undefined : { id: event.user.id },
    exception: { values: event.exception?.values?.map(redactException) },
  };
}

/** Does nothing without a `dsn`. */
export function initCrashReporting(dsn: string | undefined): void {
  if (!dsn) return;
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold URLs and console output, and native crashes do not pass `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: sanitizeEvent,
  });
}

export function setCrashReportUser(userId: string | null): void {
  setUser(userId === null ? null : { id: userId });
}
