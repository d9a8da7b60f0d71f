import { View } from 'react-native';

import { useIsOnline } from '../../../api/connectivity';
import { Chip, createThemedStyles, Icon, Text } from '../../../design-system';
import { useOpenConsole } from '../../connections/hooks';
import { useConversationActions } from '../hooks/conversations';

/** Shows a running or stopped automation, and renders nothing without one. */
export function AutomationBar({ conversation }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const openConsole = useOpenConsole();
  const { stopAutomation } = useConversationActions();
  const isRunning = conversation.automationState === 'running';

  if (conversation.automationState === 'none') {
    return null;
  }
  return (
    <View style={styles.bar}>
      <Icon
        name={isRunning ? 'lightning-bolt' : 'flash-off'}
        size={16}
        color={isRunning ? 'accent' : 'textTertiary'}
      />
      <Text
        role="status"
        variant="caption"
        weight="semibold"
        color={isRunning ? 'accent' : 'textSecondary'}
        style={styles.status}
      >
        {isRunning ? 'Automation running' : 'Automation stopped'}
      </Text>
      {isRunning ? (
        <Chip
          tone="accent"
          icon="stop-circle-outline"
          label="Stop automation"
          disabled={!isOnline}
          onPress={() => stopAutomation(conversation)}
        />
      ) : (
        <Chip label="Resume on the web" trailingIcon="open-in-new" onPress={openConsole} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  status: { flex: 1, minWidth: 80 },
}));
