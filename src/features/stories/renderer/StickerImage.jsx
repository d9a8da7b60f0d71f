import { memo } from 'react';
import { SvgXml } from 'react-native-svg';

import { findSticker } from './stickers';

export const StickerImage = memo(function StickerImage({ stickerId, size }) {
  const sticker = findSticker(stickerId);
  return sticker ? <SvgXml xml={sticker.svg} width={size} height={size} /> : null;
});
