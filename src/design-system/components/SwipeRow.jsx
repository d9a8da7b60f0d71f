import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createThemedStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const ACTION_WIDTH = 104;

/**
 * Calls `onAction` after a swipe to the left. `children` is a function that
 * receives the props of the equivalent accessibility action, to spread on the
 * row's accessible element.
 */
export function SwipeRow({
  actionLabel,
  actionIcon,

  onAction,
  disabled = false,
  children,
}) {
  const styles = useStyles();
  const { foreground, tint } = useTheme().tones.accent;
  const swipeableRef = useRef(null);
  const accessibilityProps = disabled
    ? {}
    : {
        accessibilityActions: [{ name: 'swipeAction', label: actionLabel }],
        onAccessibilityAction: () => onAction(),
      };

  function handleOpen() {
    // A virtualized list reuses this instance for another row.
    swipeableRef.current?.reset();
    onAction();
  }

  function renderAction() {
    return (
      <View aria-hidden style={[styles.action, { backgroundColor: tint }]}>
        <Icon name={actionIcon} size={22} color={foreground} />
        <Text variant="badge" style={{ color: foreground }}>
          {actionLabel}
        </Text>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={!disabled}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH * 0.7}
      renderRightActions={renderAction}
      onSwipeableOpen={handleOpen}
      childrenContainerStyle={styles.content}
    >
      {children(accessibilityProps)}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  content: { backgroundColor: colors.surface },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
}));
