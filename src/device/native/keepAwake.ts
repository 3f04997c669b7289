import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { KeepAwake } from '../keepAwake';

// The library has one global switch, and the console stays mounted under Go Live.
let holderCount = 0;

export const keepAwake: KeepAwake = {
  acquire() {
    holderCount += 1;
    activateKeepAwake();
    return () => {
      holderCount -= 1;
      if (holderCount === 0) {
        deactivateKeepAwake();
      }
    };
  },
};
