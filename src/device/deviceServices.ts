import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { ErrorReporter } from './errorReporting';
import type { GradientView } from './gradientView';
import type { Haptics } from './haptics';
import type { ImagePicker } from './imagePicker';
import type { KeepAwake } from './keepAwake';
import type { KeyValueStorage } from './keyValueStorage';
import type { Locale } from './locale';
import type { Location } from './location';
import type { NetworkStatus } from './networkStatus';
import type { LocalNotifications } from './notifications';
import type { Permissions } from './permissions';
import type { RandomSource } from './randomSource';
import type { SecureStorage } from './secureStorage';
import type { Share } from './share';
import type { StreamGateway } from './streamGateway';

/** Everything that the app needs from the phone. The entry point passes the implementations to `App`. */
export interface DeviceServices {
  /** The API's origin, without a trailing slash. */
  apiBaseUrl: string;
  clipboard: Clipboard;
  clock: Clock;
  errorReporter: ErrorReporter;
  GradientView: GradientView;
  haptics: Haptics;
  imagePicker: ImagePicker;
  keepAwake: KeepAwake;
  locale: Locale;
  location: Location;
  networkStatus: NetworkStatus;
  notifications: LocalNotifications;
  permissions: Permissions;
  randomSource: RandomSource;
  secureStorage: SecureStorage;
  share: Share;
  storage: KeyValueStorage;
  streamGateway: StreamGateway;
}
