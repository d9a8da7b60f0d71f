import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, Pressable, Sheet, spacing } from '../../../design-system';
import { StickerImage } from '../renderer/StickerImage';
import { STICKER_GROUPS } from '../renderer/stickers';

const COLUMN_COUNT = 4;
const CELL_HEIGHT = 76;
const STICKER_SIZE = 56;
const MAX_GROUP_SIZE = Math.max(...STICKER_GROUPS.map((group) => group.stickers.length));

export function StickerSheet({ isOpen, onSelect, onClose }) {
  const [activeGroup, setActiveGroup] = useState(STICKER_GROUPS[0]);

  function selectSticker(stickerId) {
    onClose();
    onSelect(stickerId);
  }

  return (
    <Sheet isOpen={isOpen} title="Stickers" isPadded={false} onClose={onClose}>
      <ChipRow>
        {STICKER_GROUPS.map((group) => (
          <Chip
            key={group.title}
            label={group.title}
            isSelected={group === activeGroup}
            onPress={() => setActiveGroup(group)}
          />
        ))}
      </ChipRow>
      <View style={styles.grid}>
        {activeGroup.stickers.map(({ id, label }) => (
          <Pressable
            key={id}
            aria-label={label}
            style={styles.cell}
            onPress={() => selectSticker(id)}
          >
            <StickerImage stickerId={id} size={STICKER_SIZE} />
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The height fits the largest group, so that the sheet does not move between groups.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    height: Math.ceil(MAX_GROUP_SIZE / COLUMN_COUNT) * CELL_HEIGHT,
    margin: spacing.sm,
  },
  cell: {
    width: `${100 / COLUMN_COUNT}%`,
    height: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
