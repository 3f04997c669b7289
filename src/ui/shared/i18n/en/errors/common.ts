export const commonErrors = {
  UNKNOWN: 'Something went wrong. Try again.',
  NETWORK_UNAVAILABLE: 'Rondo can’t be reached. Check your connection and try again.',
  SERVICE_UNAVAILABLE: 'Rondo is busy right now. Try again in a moment.',
  VALIDATION_FAILED: 'Some of the details aren’t valid. Check them and try again.',
  UNAUTHENTICATED: 'Sign in again to continue.',
  FORBIDDEN: 'You don’t have permission to do that.',
  NOT_FOUND: 'This is no longer available.',
  RATE_LIMITED: 'Too many tries. Wait a moment and try again.',
  PAYLOAD_TOO_LARGE: 'That is too large to send.',
} as const;
