// A crowd at one ground shares an IP address, and each open live page makes 20 requests a minute.
const PAGE_REQUESTS_PER_MINUTE = 6000;

export const PAGE_ROUTE = {
  config: { access: 'public', rateLimit: { max: PAGE_REQUESTS_PER_MINUTE } },
  schema: { hide: true },
} as const;
