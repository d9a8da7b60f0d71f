import { View } from 'react-native';

import { createThemedStyles, IconButton, Text, TextInput } from '../../../design-system';

const MAX_TEXT_HEIGHT = 120;

/** A multiline input that grows with its text. Other props go to the input. */
export function MessageField({ value, hasError, onOpenSavedReplies, ...inputProps }) {
  const styles = useStyles();

  return (
    <View style={[styles.field, hasError && styles.invalidField]}>
      <View style={styles.inputArea}>
        {/* An invisible copy of the text sets the height, also when code changes the value. */}
        <Text aria-hidden style={[styles.text, styles.sizer]}>{`${value} `}</Text>
        <TextInput
          aria-label="Message"
          aria-invalid={hasError}
          multiline
          value={value}
          style={[styles.text, styles.input]}
          {...inputProps}
        />
      </View>
      {onOpenSavedReplies && (
        <IconButton
          variant="plain"
          icon="text-box-multiple-outline"
          color="textSecondary"
          label="Insert a saved reply"
          onPress={onOpenSavedReplies}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, typography }) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderWidth: 1,
    borderColor: colors.controlFill,
    borderRadius: 23,
    backgroundColor: colors.controlFill,
  },
  invalidField: { borderColor: colors.danger },
  inputArea: { flex: 1, marginVertical: spacing.xs },
  text: {
    ...typography.body,
    paddingTop: 7,
    paddingBottom: 8,
    paddingLeft: spacing.lg,
    paddingRight: 0,
  },
  sizer: { maxHeight: MAX_TEXT_HEIGHT, overflow: 'hidden', opacity: 0 },
  input: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, textAlignVertical: 'top' },
}));
