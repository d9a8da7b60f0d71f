import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../api/connectivity';
import { Avatar, Icon, Pressable, spacing, Text } from '../../../design-system';
import { getContactAvatarProps } from '../../../utils/names';
import { describeContact } from '../identity';

const MAX_LARGE_TITLE_LENGTH = 16;

export function ContactProfile({ contact, onEdit }) {
  const isOnline = useIsOnline();
  const { title, details } = describeContact(contact);

  return (
    <Pressable
      accessibilityHint="Edits the name and email"
      disabled={!isOnline}
      disabledStyle={null}
      onPress={onEdit}
      style={styles.profile}
    >
      <Avatar {...getContactAvatarProps(contact)} size={68} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text
            role="heading"
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'figureSmall' : 'heading'}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
          {isOnline && <Icon name="pencil-outline" size={16} color="textTertiary" />}
        </View>
        {details.map((detail) => (
          <Text key={detail} variant="secondary" color="textSecondary" numberOfLines={2}>
            {detail}
          </Text>
        ))}
        {!contact.email && isOnline && (
          <Text variant="label" color="accent">
            Add email
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: 14, marginBottom: spacing.lg },
  texts: { flex: 1, gap: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1, minWidth: 0 },
});
