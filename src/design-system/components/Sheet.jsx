import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, ThemeProvider, useTheme } from '../theme';
import { durations } from '../tokens/layout';
import { IconButton } from './IconButton';
import { registerOpenSheet } from './openSheets';
import { IsInsideSheetContext } from './sheetContext';
import { Text } from './Text';
import { hideToast } from './Toast';

const ANIMATION_CONFIG = { duration: durations.normal };
// On Android the sheet's pan would otherwise take over horizontal scrolling in its content.
const PAN_THRESHOLD = [-8, 8];

/**
 * A scrollable bottom sheet, as tall as its content. The backdrop, the close
 * button, a downward swipe and Android's back button call `onClose`. A swipe
 * cannot be refused, so pass `canSwipeToClose={false}` while `onClose` may
 * leave the sheet open.
 *
 * `children` render in a portal: they receive the theme and the contexts above
 * `BottomSheetModalProvider`, and are mounted anew on every opening.
 */
export function Sheet({ isOpen, ...sheetProps }) {
  // Unmounting a BottomSheetModal plays its exit animation with the last content.
  return isOpen ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({
  onClose,
  title,
  subtitle,
  isPadded = true,
  canSwipeToClose = true,
  children,
}) {
  const { scheme, spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const onCloseRef = useRef(null);

  // The ref is cleared on unmount, so the end of the exit animation cannot
  // close another sheet that the owner has opened since.
  useEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);

  const requestClose = useCallback(() => onCloseRef.current?.(), []);
  // A closing sheet captures touches, so a double tap cannot confirm twice.
  const isClosing = () => onCloseRef.current === null;

  useEffect(registerOpenSheet, []);

  useEffect(() => {
    Keyboard.dismiss();
    // An earlier toast, and its Undo button, would cover a row of the sheet.
    hideToast();
    const modal = modalRef.current;
    modal.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => {
      subscription.remove();
      // Without this, a modal unmounted before its entry animation starts stays on screen.
      modal.dismiss();
    };
  }, [requestClose]);

  const renderBackdrop = useCallback(
    ({ animatedIndex }) => (
      <Backdrop animatedIndex={animatedIndex} onPress={requestClose} style={styles.backdrop} />
    ),
    [requestClose, styles],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      enablePanDownToClose={canSwipeToClose}
      activeOffsetY={PAN_THRESHOLD}
      failOffsetX={PAN_THRESHOLD}
      topInset={insets.top + spacing.lg}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      backgroundStyle={styles.background}
      handleComponent={null}
      onDismiss={requestClose}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <ThemeProvider scheme={scheme}>
          <IsInsideSheetContext value={true}>
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              onAccessibilityEscape={requestClose}
              onStartShouldSetResponderCapture={isClosing}
              style={{ paddingBottom: insets.bottom + spacing.lg }}
            >
              <SheetHeader title={title} subtitle={subtitle} onClose={requestClose} />
              <View style={isPadded && styles.paddedContent}>{children}</View>
            </View>
          </IsInsideSheetContext>
        </ThemeProvider>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

// The library's default background is an extra screen reader stop.
function SheetBackground({ style }) {
  return <View style={style} />;
}

function Backdrop({ animatedIndex, onPress, style }) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, style, fadeStyle]}>
      <Pressable onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

function SheetHeader({ title, subtitle, onClose }) {
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <View style={styles.handle} />
      <View style={styles.titleRow}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <IconButton
          variant="plain"
          icon="close"
          color="textSecondary"
          label="Close"
          onPress={onClose}
        />
      </View>
      {Boolean(subtitle) && <Text color="textSecondary">{subtitle}</Text>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  title: { flex: 1 },
  paddedContent: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
}));
