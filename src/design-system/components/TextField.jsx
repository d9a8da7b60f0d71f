import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { formatNumber } from '../../utils/numbers';
import { countCharacters } from '../../utils/text';
import { createThemedStyles } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextInput } from './TextInput';
import { useErrorAnnouncement } from './useErrorAnnouncement';

/**
 * A labelled input. `characterLimit` shows a counter of code points and does
 * not truncate, so pasted text is never lost; validation rejects the excess.
 */
export function TextField({
  label,
  isLabelHidden = false,
  value,
  error,
  hint,
  icon,
  characterLimit,
  isSecure = false,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useErrorAnnouncement(error);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          error && styles.invalidFrame,
          inputProps.editable === false && styles.readOnlyFrame,
        ]}
      >
        {icon && <Icon name={icon} color="textTertiary" style={styles.icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          secureTextEntry={isSecure && !isRevealed}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multilineInput, inputStyle]}
          {...inputProps}
        />
        {isSecure && (
          <IconButton
            variant="plain"
            color="textTertiary"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {Boolean(error || hint || characterLimit) && (
        <View style={styles.footer}>
          <Text
            role={error ? 'alert' : undefined}
            aria-live="polite"
            variant="caption"
            color={error ? 'danger' : 'textTertiary'}
            style={styles.message}
          >
            {error || hint}
          </Text>
          {characterLimit && <CharacterCounter text={value ?? ''} limit={characterLimit} />}
        </View>
      )}
    </View>
  );
}

function CharacterCounter({ text, limit }) {
  const characterCount = countCharacters(text);

  return (
    <Text variant="caption" color={characterCount > limit ? 'danger' : 'textTertiary'}>
      {`${formatNumber(characterCount)}/${formatNumber(limit)}`}
    </Text>
  );
}

/** A `TextField` bound to the field `name` of a react-hook-form `control`. */
export function FormTextField({ control, name, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });

  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
  },
  focusedFrame: { borderColor: colors.accent },
  invalidFrame: { borderColor: colors.danger },
  readOnlyFrame: { backgroundColor: colors.controlFill, borderColor: colors.border },
  icon: { marginLeft: spacing.md },
  input: { flex: 1, minHeight: 47, padding: spacing.md },
  multilineInput: { minHeight: 112, maxHeight: 200, textAlignVertical: 'top' },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
}));
