import { StyleSheet, View } from 'react-native';

import { Button, IconButton, spacing } from '../../../../design-system';
import { FadingControls } from './FadingControls';

/** Fits the back button and five tools. */
const MIN_BAR_WIDTH = 312;

export function TopBar({ canvasWidth, feedback, tools, isToolOpen, onBack, onDone }) {
  return (
    <FadingControls
      feedback={feedback}
      style={[styles.bar, { width: Math.max(canvasWidth, MIN_BAR_WIDTH) }]}
    >
      {isToolOpen ? (
        <DoneButton onPress={onDone} />
      ) : (
        <>
          <IconButton
            variant="overlay"
            icon="chevron-left"
            iconSize={28}
            label="Back"
            onPress={onBack}
          />
          <ToolButtons tools={tools} />
        </>
      )}
    </FadingControls>
  );
}

/** `tools` are `{icon, label, onPress, disabled?}`. */
export function ToolButtons({ tools }) {
  return (
    <View style={styles.tools}>
      {tools.map((tool) => (
        <IconButton key={tool.label} variant="overlay" iconSize={22} {...tool} />
      ))}
    </View>
  );
}

export function DoneButton({ onPress }) {
  return <Button label="Done" size="small" style={styles.done} onPress={onPress} />;
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.sm,
    paddingBottom: 0,
  },
  tools: { flexDirection: 'row', gap: spacing.xxs },
  done: { marginLeft: 'auto' },
});
