import fs from 'node:fs';

import { STORY_FONTS } from '../../../../src/features/stories/renderer/fonts';
import { STICKER_GROUPS } from '../../../../src/features/stories/renderer/stickers';

test('each of the eight story fonts has a bundled file and a licence', () => {
  const expectedFileNames = STORY_FONTS.flatMap(({ fontFamily }) => [
    `${fontFamily}.ttf`,
    `${fontFamily.split('-')[0]}-OFL.txt`,
  ]);

  expect(new Set(expectedFileNames).size).toBe(16);
  expect(fs.readdirSync('assets/fonts')).toEqual(expect.arrayContaining(expectedFileNames));
});

test('every sticker has a unique ID that the server accepts', () => {
  const ids = STICKER_GROUPS.flatMap((group) => group.stickers.map((sticker) => sticker.id));

  expect(new Set(ids).size).toBe(ids.length);
  expect(ids.filter((id) => !/^[\w-]{1,64}$/.test(id))).toEqual([]);
});
