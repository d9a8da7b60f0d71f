import { launchImageLibrary } from 'react-native-image-picker';

import { PhotoAccessDeniedError } from '../utils/PhotoAccessDeniedError';

export const photoPicker = {
  /**
   * Resolves with temporary files, or with none when the user cancels.
   *
   * @returns {Promise<{uri: string, width: number, height: number, type: string}[]>}
   */
  async pickPhotos({ limit }) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode === 'permission') {
      throw new PhotoAccessDeniedError();
    }
    if (errorCode) {
      throw new Error(`launchImageLibrary failed: ${errorMessage}`);
    }
    // Android's fallback document picker ignores `selectionLimit`.
    return assets
      .slice(0, limit)
      .map(({ uri, width, height, type }) => ({ uri, width, height, type }));
  },
};
