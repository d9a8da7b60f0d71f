import { Linking, Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';

const ANDROID_PACKAGE = 'com.instagram.android';
const IOS_SHARE_URL = 'instagram-stories://share';

/** Instagram's story composer requires `facebookAppId` with each image. */
export function createStorySharing({ facebookAppId }) {
  return {
    /** False in a build without `facebookAppId`, where `shareFrame` would reject. */
    isConfigured: Boolean(facebookAppId),

    /** `shareFrame` reports success without the app, so call this first. */
    async isAppInstalled() {
      if (Platform.OS === 'ios') {
        return Linking.canOpenURL(IOS_SHARE_URL);
      }
      const { isInstalled } = await Share.isPackageInstalled(ANDROID_PACKAGE);
      return isInstalled;
    },

    /**
     * Sends a data URI, because `uri` can be in Android's external cache, which
     * the file provider of react-native-share does not expose.
     */
    async shareFrame(uri) {
      const base64 = await FileSystem.readFile(uri, 'base64');
      await Share.shareSingle({
        social: Share.Social.INSTAGRAM_STORIES,
        appId: facebookAppId,
        backgroundImage: `data:image/png;base64,${base64}`,
        useInternalStorage: true,
      });
    },
  };
}
