import type { Mailer } from './mailer';

/** The services that an entry point chooses: real ones in src/main.ts, fakes in dev/gateways. */
export interface Gateways {
  mailer: Mailer;
}
