import { ActivityIndicator, ScrollView, View } from 'react-native';

import { createThemedStyles, Icon, Pressable, Text, useTheme } from '../../../design-system';
import { PhotoImage } from '../renderer/PhotoImage';

/** A multiple choice among `photos`, numbered in the order of `selectedKeys`. */
export function PhotoSelector({ photos, selectedKeys, isFull, isImporting, onToggle, onAdd }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      <Pressable
        aria-label="Add from library"
        disabled={isFull || isImporting}
        style={[styles.tile, styles.addTile]}
        onPress={onAdd}
      >
        {isImporting ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Icon name="image-plus-outline" size={24} color="accent" />
        )}
        <Text variant="badge" color="accent">
          Library
        </Text>
      </Pressable>
      {photos.map(({ mediaKey }, index) => {
        const selectionNumber = selectedKeys.indexOf(mediaKey) + 1;
        const isSelected = selectionNumber > 0;
        return (
          <Pressable
            key={mediaKey}
            role="checkbox"
            aria-label={`Photo ${index + 1}`}
            aria-checked={isSelected}
            disabled={isFull && !isSelected}
            style={styles.tile}
            onPress={() => onToggle(mediaKey)}
          >
            <PhotoImage mediaKey={mediaKey} />
            <View style={[styles.badge, isSelected && styles.selectedBadge]}>
              {isSelected && (
                <Text variant="badge" color="onPrimary" allowFontScaling={false}>
                  {selectionNumber}
                </Text>
              )}
            </View>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  tile: { width: 76, height: 108, borderRadius: radii.control, overflow: 'hidden' },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.accentTint,
  },
  badge: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.onPrimary,
    borderRadius: radii.full,
    backgroundColor: colors.mediaScrim,
  },
  selectedBadge: { backgroundColor: colors.primary },
}));
