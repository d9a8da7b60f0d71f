import { memo, useCallback, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { useServices } from '../../../../app/services';
import { createThemedStyles, Icon, MIN_TOUCH_TARGET, Pressable } from '../../../../design-system';
import { FrameView } from '../../renderer/FrameView';
import { getFrameSize } from '../../renderer/geometry';
import { editorColors } from '../editorColors';

const ITEM_WIDTH = MIN_TOUCH_TARGET;
const RING_INSET = 4;
const THUMBNAIL_SIZE = getFrameSize(ITEM_WIDTH - 2 * RING_INSET);
const ITEM_HEIGHT = THUMBNAIL_SIZE.height + 2 * RING_INSET;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

const FrameStripItem = memo(function FrameStripItem({ frame, isActive, onSelect, onOpenMenu }) {
  const styles = useStyles();
  const handlePress = () => (isActive ? onOpenMenu() : onSelect(frame.id));

  return (
    <Sortable.Touchable
      accessible
      role="button"
      aria-label={`Frame ${frame.position + 1}`}
      aria-selected={isActive}
      accessibilityHint={isActive ? 'Opens the options for this frame' : undefined}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handlePress}
      onTap={handlePress}
      style={[styles.item, isActive && styles.activeItem]}
    >
      <View style={styles.thumbnail}>
        <FrameView frame={frame} width={THUMBNAIL_SIZE.width} />
      </View>
      {isActive && (
        <View style={styles.menuBadge}>
          <Icon name="dots-horizontal" size={14} color={editorColors.background} />
        </View>
      )}
    </Sortable.Touchable>
  );
});

/** A tap shows a frame, a second tap opens its menu, and a long press drags it. */
export function FrameStrip({ frames, activeFrame, onSelect, onOpenMenu, onMove, onAdd }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const scrollViewRef = useAnimatedRef();
  const { id: activeFrameId, position: activePosition } = activeFrame;

  const revealActiveFrame = useCallback(
    () => scrollViewRef.current?.scrollTo({ x: Math.max(activePosition - 1.5, 0) * ITEM_WIDTH }),
    [scrollViewRef, activePosition],
  );
  useEffect(() => {
    revealActiveFrame();
  }, [revealActiveFrame]);

  const renderItem = useCallback(
    ({ item }) => (
      <FrameStripItem
        frame={item}
        isActive={item.id === activeFrameId}
        onSelect={onSelect}
        onOpenMenu={onOpenMenu}
      />
    ),
    [activeFrameId, onSelect, onOpenMenu],
  );

  return (
    <View style={styles.strip}>
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        onContentSizeChange={revealActiveFrame}
      >
        <Sortable.Grid
          rows={1}
          rowHeight={ITEM_HEIGHT}
          data={frames}
          renderItem={renderItem}
          scrollableRef={scrollViewRef}
          autoScrollDirection="horizontal"
          autoScrollActivationOffset={ITEM_WIDTH / 2}
          dragActivationDelay={300}
          activeItemScale={1}
          overDrag="horizontal"
          onDragStart={() => haptics.playSelection()}
          onDragEnd={({ key, toIndex }) => onMove(key, toIndex)}
        />
      </Animated.ScrollView>
      <Pressable aria-label="Add frame" style={styles.item} onPress={onAdd}>
        <View style={[styles.thumbnail, styles.addTile]}>
          <Icon name="plus" size={22} />
        </View>
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  strip: { flex: 1, flexDirection: 'row', height: ITEM_HEIGHT },
  scrollView: { flexGrow: 0, flexShrink: 1 },
  item: {
    width: ITEM_WIDTH,
    height: ITEM_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.control,
  },
  activeItem: { borderColor: editorColors.foreground },
  thumbnail: {
    ...THUMBNAIL_SIZE,
    borderRadius: radii.small,
    overflow: 'hidden',
    backgroundColor: colors.controlFill,
  },
  addTile: { alignItems: 'center', justifyContent: 'center' },
  menuBadge: {
    position: 'absolute',
    bottom: -1,
    width: 22,
    alignItems: 'center',
    borderTopLeftRadius: radii.small,
    borderTopRightRadius: radii.small,
    backgroundColor: editorColors.foreground,
  },
}));
