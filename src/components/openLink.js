import { Linking } from 'react-native';

import { showToast } from '../design-system';

export function openLink(url) {
  Linking.openURL(url).catch(() =>
    showToast({ tone: 'danger', position: 'top', message: "Couldn't open that link" }),
  );
}
