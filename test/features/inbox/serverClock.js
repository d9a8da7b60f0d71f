import { act } from '@testing-library/react-native';
import { add } from 'date-fns';

import { recordServerTime } from '../../../src/api/serverClock';

/** Reports a server time that is ahead of the device by `duration`, such as `{hours: 2}`. */
export async function advanceServerClock(duration) {
  await act(async () => recordServerTime(add(new Date(), duration).getTime()));
}
