import { Linking } from 'react-native';

import { getApiUrl } from '../../api/client';
import { showToast } from '../../design-system';

/** Opens the web console in the browser. The default address serves a signed-out user. */
export function openConsole(consoleUrl = `${getApiUrl()}/console`) {
  Linking.openURL(consoleUrl).catch(() =>
    showToast({ tone: 'danger', message: `Couldn't open a browser. Go to ${consoleUrl}` }),
  );
}
