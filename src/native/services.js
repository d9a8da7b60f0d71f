import BootSplash from 'react-native-bootsplash';

import { haptics } from './haptics';
import { passkeys } from './passkeys';
import { push } from './push';
import { createStoryServices } from './storyServices';
import { systemAppearance } from './systemAppearance';
import { tokenStorage } from './tokenStorage';

export function createNativeServices({ facebookAppId }) {
  return {
    passkeys,
    tokenStorage,
    haptics,
    push,
    systemAppearance,
    splashScreen: { hide: () => BootSplash.hide({ fade: true }) },
    ...createStoryServices({ facebookAppId }),
  };
}
