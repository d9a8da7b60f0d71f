import stickerGroups from '../../../../assets/stickers/stickers.json';

/** @type {{title: string, stickers: {id: string, label: string, svg: string}[]}[]} */
export const STICKER_GROUPS = stickerGroups;

const STICKERS_BY_ID = new Map(
  STICKER_GROUPS.flatMap((group) => group.stickers).map((sticker) => [sticker.id, sticker]),
);

/** Returns undefined for a `stickerId` that only a later release bundles. */
export function findSticker(stickerId) {
  return STICKERS_BY_ID.get(stickerId);
}
