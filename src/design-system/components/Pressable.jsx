import { Pressable as NativePressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET } from '../tokens/layout';

/** A button with the minimum touch target and pressed and disabled feedback. */
export function Pressable({
  role = 'button',
  disabled = false,
  style,
  pressedStyle = styles.pressed,
  disabledStyle = styles.disabled,
  ...pressableProps
}) {
  return (
    <NativePressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && pressedStyle,
        disabled && disabledStyle,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
