import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { Pressable } from './Pressable';
import { Text } from './Text';

/** A row of a card or sheet. `children` render below the subtitle. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  numberOfLines = 1,
  leading,
  trailing,
  style,
  children,
  ...containerProps
}) {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="name" color={titleColor} numberOfLines={numberOfLines}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="textSecondary" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </>
  );

  if (!containerProps.onPress) {
    return (
      <View style={[styles.row, style]} {...containerProps}>
        {content}
      </View>
    );
  }
  return (
    <Pressable style={[styles.row, style]} pressedStyle={styles.pressed} {...containerProps}>
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  pressed: { backgroundColor: colors.controlFill },
  texts: { flex: 1, gap: spacing.xxs },
}));
