import type { Mailer } from './mailer';
import type { PreviewGenerator } from './previewGenerator';
import type { PushGateway } from './pushGateway';
import type { StreamGateway } from './streamGateway';

/** The services that an entry point chooses: real ones in src/main.ts, fakes in dev/gateways. */
export interface Gateways {
  mailer: Mailer;
  previewGenerator: PreviewGenerator;
  push: PushGateway;
  /** Null without Google credentials. */
  stream: StreamGateway | null;
}
