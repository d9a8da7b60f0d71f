import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { apiUrl, facebookAppId, name as appName } from './app.json';
import { App } from './src/app/App';
import { createNativeServices } from './src/native/services';

if (!apiUrl.startsWith('https://')) {
  throw new Error(`apiUrl in app.json must start with https://, got "${apiUrl}"`);
}

const services = createNativeServices({ facebookAppId });

AppRegistry.registerComponent(appName, () => () => createElement(App, { apiUrl, services }));
