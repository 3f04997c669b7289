export const previewErrors = {
  PREVIEW_UNAVAILABLE: 'Preview unavailable, try later',
  PREVIEW_NEEDS_LINEUP: 'A preview needs at least one line-up.',
  PREVIEW_AFTER_KICK_OFF: 'A preview can only be made before kick-off.',
  PREVIEW_TOO_SOON: 'A preview can be regenerated once an hour.',
} as const;
