import Clipboard from '@react-native-clipboard/clipboard';

import { useServices } from '../app/services';
import { showToast } from '../design-system';

export function useCopyText() {
  const { haptics } = useServices();

  return (text) => {
    Clipboard.setString(text);
    haptics.playSelection();
    showToast({ message: 'Copied', position: 'top' });
  };
}
