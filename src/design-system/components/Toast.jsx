import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { createThemedStyles, ThemeProvider } from '../theme';
import { spacing } from '../tokens/layout';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

// Clears the tab bar or the message composer.
const BOTTOM_BAR_CLEARANCE = 74;
const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 6000;

const TONE_ICONS = {
  success: 'check-circle',
  danger: 'alert-circle',
  warning: 'alert',
  info: 'information',
};

/** Replaces the current toast. `action` is `{ label, onPress }`, such as Undo. */
export function showToast({ message, tone = 'success', action, position = 'bottom' }) {
  Toast.show({
    type: 'message',
    position,
    visibilityTime: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    props: { message, tone, action },
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  Toast.hide();
}

function ToastMessage({ message, tone, action }) {
  const styles = useStyles();

  function handleAction() {
    hideToast();
    action.onPress();
  }

  return (
    <View role="status" style={styles.toast}>
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <Text variant="secondary" weight="medium" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Pressable onPress={handleAction} style={styles.action}>
          <Text variant="name" color="accent">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader could reach it.
const toastConfig = {
  message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} />,
};

/** Renders toasts, which are dark in both themes. Mount it once, above the sheets. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard on iOS only, and an edge-to-edge Android window is not resized.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));

  return (
    <ThemeProvider scheme="dark">
      <Toast
        type="message"
        config={toastConfig}
        topOffset={insets.top + spacing.sm}
        bottomOffset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_BAR_CLEARANCE}
        avoidKeyboard={false}
      />
    </ThemeProvider>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: 14,
    backgroundColor: colors.controlFill,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, fontSize: 14, paddingVertical: spacing.md },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
}));
