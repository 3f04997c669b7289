import type { Breadcrumb, ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

// Chat text cannot be recognised by a pattern, so this module copies an allowlist of fields and drops the rest.

/** Messages of Hermes and React Native that quote no value. Any other message can quote user input. */
const ALLOWED_MESSAGES = [
  /^Cannot (read|set) property '\w{1,30}' of (undefined|null)$/,
  /^Property '\w{1,30}' doesn't exist$/,
  /^(undefined|null|Object) is not a function$/,
  /^Cannot convert (undefined|null) value to object$/,
  /^Maximum call stack size exceeded$/,
  /^Network request (failed|timed out)$/,
];
const ALLOWED_CONTEXTS = ['app', 'device', 'os', 'react_native_context', 'trace'];
const NATIVE_PLATFORMS = ['java', 'cocoa'];
const REDACTED = '[redacted]';

const OPAQUE_PATH_SEGMENT = /\/(?![a-z-]+(?:\/|$))[^/]+/g;

/** `error.stack` begins with the message, and Sentry parses a message line such as "at the gate" as a frame. */
function isCodeFrame({ colno, platform = 'javascript' }: StackFrame): boolean {
  return colno !== undefined || NATIVE_PLATFORMS.includes(platform);
}

function scrubException({ value = '', stacktrace, ...exception }: Exception): Exception {
  return {
    ...exception,
    value: ALLOWED_MESSAGES.some(pattern => pattern.test(value)) ? value : REDACTED,
    stacktrace: stacktrace && { frames: stacktrace.frames?.filter(isCodeFrame) },
  };
}

/** Reduces `url` to its route: `https://host/teams/42?query=x` becomes `/teams/:id`. */
function extractRoute(url: string): string {
  return url
    .replace(/[?#].*$/, '')
    .replace(/^\w+:\/\/[^/]*/, '')
    .replace(OPAQUE_PATH_SEGMENT, '/:id');
}

/** Keeps the method, route and status of HTTP requests. Console and touch breadcrumbs can hold text on screen. */
export function scrubBreadcrumb({ type, category, level, timestamp, data }: Breadcrumb): Breadcrumb | null {
  if (type !== 'http' || typeof data?.url !== 'string') {
    return null;
  }
  const { method, status_code } = data as Record<string, unknown>;
  return { type, category, level, timestamp, data: { method, status_code, url: extractRoute(data.url) } };
}

export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    exception: { values: event.exception?.values?.map(scrubException) },
    breadcrumbs: event.breadcrumbs?.flatMap(breadcrumb => scrubBreadcrumb(breadcrumb) ?? []),
    contexts: Object.fromEntries(
      Object.entries(event.contexts ?? {}).filter(([name]) => ALLOWED_CONTEXTS.includes(name)),
    ),
  };
}
