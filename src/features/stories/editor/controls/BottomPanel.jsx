import { StyleSheet, View } from 'react-native';

import { Button, IconButton, spacing, Text } from '../../../../design-system';
import { SwatchRow } from './SwatchRow';

/** Has one height for any content, so that the canvas keeps its size when a tool opens. */
export function BottomPanel({ children }) {
  return <View style={styles.panel}>{children}</View>;
}

function HistoryButtons({ history: { canUndo, canRedo, undo, redo } }) {
  return (
    <>
      <IconButton variant="plain" icon="undo" label="Undo" disabled={!canUndo} onPress={undo} />
      <IconButton variant="plain" icon="redo" label="Redo" disabled={!canRedo} onPress={redo} />
    </>
  );
}

/** `children` is the frame strip. */
export function StoryPanel({ history, onWriteWithAi, onExport, onShare, children }) {
  return (
    <>
      <View style={styles.row}>
        {children}
        <HistoryButtons history={history} />
      </View>
      <View style={[styles.row, styles.actions]}>
        <Button
          label="Write with AI"
          icon="creation"
          variant="secondary"
          size="small"
          style={styles.aiButton}
          onPress={onWriteWithAi}
        />
        <IconButton variant="filled" icon="tray-arrow-down" label="Export" onPress={onExport} />
        <Button
          label="Share"
          trailingIcon="arrow-right"
          variant="inverse"
          size="small"
          accessibilityHint="Opens this frame in the stories app"
          onPress={onShare}
        />
      </View>
    </>
  );
}

export function SwatchPanel({ label, history, ...swatchProps }) {
  return (
    <>
      <View style={styles.row}>
        <Text variant="name" style={styles.title}>
          {label}
        </Text>
        <HistoryButtons history={history} />
      </View>
      <SwatchRow label={label} {...swatchProps} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { minHeight: 136, justifyContent: 'center', gap: spacing.sm, paddingVertical: 6 },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.md },
  actions: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  aiButton: { flexShrink: 1, marginRight: 'auto' },
  title: { flex: 1, marginLeft: spacing.sm },
});
