import { AppRegistry, Linking, TextInput } from 'react-native';

import appConfig from '../app.json';
import { App } from '../src/app/App';
import { browserPasskeys } from './stand-ins/browserPasskeys';
import { FakePasskeys } from './stand-ins/FakePasskeys';
import { FakePushService } from './stand-ins/FakePushService';
import { FakeTokenStorage } from './stand-ins/FakeTokenStorage';
import { storyServices } from './stand-ins/storyServices';

// BottomSheetTextInput calls this, and react-native-web has only its old name.
TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();

// A browser has no settings page for the app, and react-native-web omits this function.
Linking.openSettings = async () => {};

// To reveal a focused input, a browser scrolls the clipped container of a sheet that is still
// sliding in, which would leave the sheet displaced.
function resetSheetContainerScroll({ target }) {
  if (target.querySelector('[role=dialog]') && getComputedStyle(target).overflow === 'hidden') {
    target.scrollTop = 0;
  }
}

document.body.addEventListener('scroll', resetSheetContainerScroll, { capture: true });

const doNothing = () => {};

// An account that was set up in the web console signs in at `/?passkeys=browser`.
const passkeys =
  new URLSearchParams(location.search).get('passkeys') === 'browser'
    ? browserPasskeys
    : new FakePasskeys(() => localStorage.getItem('leadlight.dev.passkey'));

const services = {
  passkeys,
  tokenStorage: new FakeTokenStorage(),
  haptics: {
    playSelection: doNothing,
    playImpact: doNothing,
    playSuccess: doNothing,
    playError: doNothing,
  },
  push: new FakePushService(),
  systemAppearance: { setScheme: doNothing },
  splashScreen: { hide: doNothing },
  ...storyServices,
};

// For the browser console and Playwright: `leadlightDev.push.emitCannedMessage()`.
window.leadlightDev = services;

function Preview() {
  return <App apiUrl={import.meta.env.VITE_API_URL} services={services} />;
}

AppRegistry.registerComponent(appConfig.name, () => Preview);
AppRegistry.runApplication(appConfig.name, {
  rootTag: document.getElementById('root'),
});
