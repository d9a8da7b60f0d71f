import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { MIN_TOUCH_TARGET } from '../tokens/layout';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

export function SearchField({ label = 'Search', value, onChangeText, ...inputProps }) {
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {Boolean(value) && (
        <IconButton
          variant="plain"
          icon="close-circle"
          iconSize={18}
          color="textTertiary"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    backgroundColor: colors.controlFill,
    borderRadius: radii.full,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_TARGET, padding: spacing.sm },
}));
