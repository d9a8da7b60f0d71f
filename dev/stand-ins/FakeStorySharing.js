import { isSettingEnabled, STORIES_APP_MISSING_KEY } from './deviceSettings';
import { createImageLog } from './imageLog';

export class FakeStorySharing {
  isConfigured = true;
  sharedFrames = createImageLog('stories-app');

  async isAppInstalled() {
    return !isSettingEnabled(STORIES_APP_MISSING_KEY);
  }

  shareFrame(uri) {
    return this.sharedFrames.append(uri);
  }
}
