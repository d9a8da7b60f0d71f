import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Avatar, GroupedRow, IconButton, ListRow, spacing, Text } from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';
import { useWorkspace } from '../../../stores/session';
import { formatRoundedMoney } from '../../../utils/money';
import { getContactAvatarProps, getContactDisplayName } from '../../../utils/names';
import { StageBadge } from '../../stages/components/StageBadge';

export const SearchResultRow = memo(function SearchResultRow({ contact, isFirst, isLast }) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { id: contactId, conversationId, stageId, lifetimeValueMinor } = contact;
  const displayName = getContactDisplayName(contact);
  const details = [contact.name, contact.email].filter((text) => text && text !== displayName);

  function openScreen(routeName, params) {
    Keyboard.dismiss();
    navigation.navigate(routeName, params);
  }

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <View style={styles.row}>
        <ListRow
          leading={<Avatar {...getContactAvatarProps(contact)} />}
          title={displayName}
          subtitle={details.join(' · ')}
          onPress={() => openScreen(ROUTES.CONTACT, { contactId })}
          style={conversationId && styles.contactWithShortcut}
        >
          <View style={styles.facts}>
            {Boolean(stageId) && <StageBadge stageId={stageId} style={styles.stage} />}
            {lifetimeValueMinor !== 0 && (
              <Text variant="label" color={lifetimeValueMinor > 0 ? 'success' : 'textSecondary'}>
                {formatRoundedMoney(lifetimeValueMinor, workspace)}
              </Text>
            )}
          </View>
        </ListRow>
        {Boolean(conversationId) && (
          <IconButton
            variant="tinted"
            icon="message-text-outline"
            iconSize={18}
            label={`Open conversation with ${displayName}`}
            onPress={() => openScreen(ROUTES.CONVERSATION, { conversationId })}
            style={styles.shortcut}
          />
        )}
      </View>
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  contactWithShortcut: { paddingRight: 62 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xxs },
  stage: { flexShrink: 1 },
  shortcut: { position: 'absolute', right: spacing.md },
});
