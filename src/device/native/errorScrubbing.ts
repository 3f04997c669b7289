import type { Breadcrumb, ErrorEvent, Exception } from '@sentry/react-native';

// Chat text cannot be recognised by a pattern, so this module copies an allowlist of fields and drops the rest.

/** The JavaScript engine writes these messages itself. Any other message can quote user input. */
const ENGINE_ERROR_TYPES = ['TypeError', 'ReferenceError', 'RangeError'];
const ALLOWED_CONTEXTS = ['app', 'device', 'os', 'react_native_context', 'trace'];
const REDACTED = '[redacted]';

const EMAIL_ADDRESS = /[^\s@/]+(@|%40)[^\s@/]+/g;
/** Session, invitation and push tokens, and UUIDs: long runs that are not a plain camelCase identifier. */
const TOKEN = /(?=[\w-]*[\d_-])[\w-]{16,}/g;
const OPAQUE_PATH_SEGMENT = /\/(?![a-z-]+(?:\/|$))[^/]+/g;

function scrubException(exception: Exception): Exception {
  const isEngineError = ENGINE_ERROR_TYPES.includes(exception.type ?? '');
  const value = isEngineError ? exception.value?.replace(EMAIL_ADDRESS, REDACTED).replace(TOKEN, REDACTED) : REDACTED;
  return { ...exception, value };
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
