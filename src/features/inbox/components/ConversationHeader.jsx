import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../api/connectivity';
import {
  Avatar,
  BackHeader,
  Chip,
  IconButton,
  Pressable,
  spacing,
  Text,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';
import { useWorkspace } from '../../../stores/session';
import { formatRoundedMoney } from '../../../utils/money';
import { getContactAvatarProps, getContactDisplayName } from '../../../utils/names';
import { useMoveLeads } from '../../leads/useMoveLeads';
import { StagePickerSheet } from '../../stages/components/StagePickerSheet';
import { useStage } from '../../stages/hooks';
import { getStageTone } from '../../stages/stageTone';
import { useConversationActions } from '../hooks/conversations';

function StageChip({ lead }) {
  const stage = useStage(lead.stageId);
  const moveLeads = useMoveLeads();
  const isOnline = useIsOnline();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (!stage) {
    return null;
  }
  return (
    <>
      <Chip
        tone={getStageTone(stage)}
        label={stage.name}
        aria-label={`Stage: ${stage.name}`}
        trailingIcon="chevron-down"
        disabled={!isOnline}
        onPress={() => setIsPickerOpen(true)}
        style={styles.stage}
      />
      <StagePickerSheet
        isOpen={isPickerOpen}
        stageId={lead.stageId}
        onSelect={(selectedStage) => moveLeads([lead], selectedStage)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

/** `contactDetails` is the full contact, or undefined until it has loaded. */
export function ConversationHeader({ conversation, contactDetails }) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const { toggleArchived } = useConversationActions();
  const { contact, contactId, archived } = conversation;
  const displayName = getContactDisplayName(contact);

  function handleArchive() {
    toggleArchived(conversation);
    if (!archived) {
      navigation.goBack();
    }
  }

  return (
    <BackHeader
      hasBorder
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon={archived ? 'archive-arrow-up-outline' : 'archive-arrow-down-outline'}
          label={archived ? 'Unarchive' : 'Archive'}
          disabled={!isOnline}
          onPress={handleArchive}
        />
      }
    >
      <View style={styles.content}>
        <Pressable
          accessibilityHint="Opens the contact"
          onPress={() => navigation.navigate(ROUTES.CONTACT, { contactId }, { pop: true })}
          style={styles.contact}
        >
          <Avatar {...getContactAvatarProps(contact)} size={38} />
          <View style={styles.texts}>
            <Text variant="name" numberOfLines={1}>
              {displayName}
            </Text>
            {contactDetails && (
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {`${formatRoundedMoney(contactDetails.lifetimeValueMinor, workspace)} so far`}
              </Text>
            )}
          </View>
        </Pressable>
        {contactDetails?.lead && <StageChip lead={contactDetails.lead} />}
      </View>
    </BackHeader>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  contact: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  stage: { maxWidth: '48%' },
});
