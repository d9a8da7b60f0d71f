import ImageEditor from '@react-native-community/image-editor';
import { Image } from 'react-native';

const JPEG_QUALITY = 0.88;

export const imageResizer = {
  /** Resolves with `{width, height}` in pixels, after EXIF rotation. */
  measureImage(uri) {
    return Image.getSize(uri);
  },

  /**
   * Scales `image` to `size` and resolves with the URI of a temporary file.
   *
   * @param {{uri: string, width: number, height: number}} image
   * @param {{width: number, height: number}} size
   * @param {'jpeg' | 'png'} format
   */
  async resizeImage({ uri, width, height }, size, format) {
    const result = await ImageEditor.cropImage(uri, {
      offset: { x: 0, y: 0 },
      size: { width, height },
      displaySize: size,
      format,
      quality: JPEG_QUALITY,
    });
    return result.uri;
  },
};
