import { createElement } from 'react';
import { AppRegistry, DevSettings, NativeModules } from 'react-native';

import { facebookAppId, name as appName } from '../app.json';
import { App } from '../src/app/App';
import { createNativeServices } from '../src/native/services';
import { FakePasskeys } from './stand-ins/FakePasskeys';
import { FakePushService } from './stand-ins/FakePushService';

const API_PORT = 8000;

// The dev API runs on the machine that serves the bundle.
const { scriptURL } = NativeModules.SourceCode.getConstants();
const apiUrl = `http://${new URL(scriptURL).hostname}:${API_PORT}`;

const services = {
  ...createNativeServices({ facebookAppId }),
  // Platform passkeys require an HTTPS domain, which the dev API lacks.
  passkeys: new FakePasskeys(),
  push: new FakePushService(),
};

DevSettings.addMenuItem('Emit a push message', () => services.push.emitCannedMessage());

AppRegistry.registerComponent(appName, () => () => createElement(App, { apiUrl, services }));
