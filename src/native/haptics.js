import { trigger } from 'react-native-haptic-feedback';

export const haptics = {
  playSelection: () => trigger('selection'),
  playImpact: () => trigger('impactLight'),
  playSuccess: () => trigger('notificationSuccess'),
  playError: () => trigger('notificationError'),
};
