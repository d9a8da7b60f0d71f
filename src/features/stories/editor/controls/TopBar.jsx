import { StyleSheet, View } from 'react-native';

import { Button, IconButton, MIN_TOUCH_TARGET, spacing } from '../../../../design-system';
import { FadingControls } from './FadingControls';

/** The back button and five tools, with a margin. */
const MIN_ROW_WIDTH = 292;

/** On a canvas narrower than `MIN_ROW_WIDTH`, the buttons stand in columns beside it. */
export function TopBar({ canvasWidth, feedback, tools, isToolOpen, onBack, onDone }) {
  if (isToolOpen) {
    return (
      <View style={[styles.bar, styles.insetBar, { width: canvasWidth }]}>
        <FadingControls feedback={feedback} style={styles.done}>
          <DoneButton onPress={onDone} />
        </FadingControls>
      </View>
    );
  }

  const isBeside = canvasWidth < MIN_ROW_WIDTH;
  const barStyle = isBeside
    ? { width: canvasWidth + 2 * MIN_TOUCH_TARGET }
    : [styles.insetBar, { width: canvasWidth }];

  return (
    <View style={[styles.bar, barStyle]}>
      <FadingControls feedback={feedback}>
        <IconButton
          variant="overlay"
          icon="chevron-left"
          iconSize={28}
          label="Back"
          onPress={onBack}
        />
      </FadingControls>
      <FadingControls feedback={feedback}>
        <ToolButtons tools={tools} isVertical={isBeside} />
      </FadingControls>
    </View>
  );
}

/** `tools` are `{icon, label, onPress, disabled?}`. */
export function ToolButtons({ tools, isVertical = false }) {
  return (
    <View style={[styles.tools, !isVertical && styles.toolRow]}>
      {tools.map((tool) => (
        <IconButton key={tool.label} variant="overlay" iconSize={22} {...tool} />
      ))}
    </View>
  );
}

export function DoneButton({ onPress }) {
  return (
    <Button label="Done" variant="inverse" size="small" style={styles.done} onPress={onPress} />
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: spacing.sm,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  insetBar: { paddingHorizontal: spacing.sm },
  tools: { gap: spacing.xxs },
  toolRow: { flexDirection: 'row' },
  done: { marginLeft: 'auto' },
});
