import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '../../../api/connectivity';
import {
  Avatar,
  BackHeader,
  Badge,
  createThemedStyles,
  IconButton,
  MIN_TOUCH_TARGET,
  Pressable,
  Text,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';
import { useWorkspace } from '../../../stores/session';
import { formatRoundedMoney } from '../../../utils/money';
import { getContactAvatarProps, getContactDisplayName } from '../../../utils/names';
import { MoveLeadSheet } from '../../leads/components/MoveLeadSheet';
import { useStage } from '../../stages/hooks';
import { getStageTone } from '../../stages/stageTone';
import { useConversationActions } from '../hooks/conversations';

function StageButton({ lead }) {
  const styles = useStyles();
  const stage = useStage(lead.stageId);
  const isOnline = useIsOnline();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (!stage) {
    return null;
  }
  return (
    <>
      <Pressable
        aria-label={`Stage: ${stage.name}`}
        disabled={!isOnline}
        disabledStyle={null}
        onPress={() => setIsPickerOpen(true)}
        style={styles.stage}
      >
        <Badge
          tone={getStageTone(stage)}
          label={stage.name}
          icon={isOnline && 'chevron-down'}
          style={styles.stageBadge}
        />
      </Pressable>
      <MoveLeadSheet lead={lead} isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} />
    </>
  );
}

/** `contactDetails` is the full contact, or undefined until it has loaded. */
export function ConversationHeader({ conversation, contactDetails }) {
  const styles = useStyles();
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
    <View style={styles.header}>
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
          {/* Lies under the texts, because the stage button cannot be nested in it. */}
          <Pressable
            aria-label={`View contact ${displayName}`}
            onPress={() => navigation.navigate(ROUTES.CONTACT, { contactId }, { pop: true })}
            style={styles.contactTarget}
            pressedStyle={styles.pressed}
          />
          <View style={styles.inert}>
            <Avatar {...getContactAvatarProps(contact)} size={40} />
          </View>
          <View style={styles.texts}>
            <View style={styles.inert}>
              <Text role="heading" variant="name" numberOfLines={1}>
                {displayName}
              </Text>
            </View>
            <View style={styles.details}>
              {contactDetails?.lead && <StageButton lead={contactDetails.lead} />}
              {contactDetails && (
                <View style={[styles.inert, styles.lifetimeValue]}>
                  <Text variant="caption" color="textSecondary" numberOfLines={1}>
                    {`${formatRoundedMoney(contactDetails.lifetimeValueMinor, workspace)} so far`}
                  </Text>
                </View>
              )}
            </View>
          </View>
        </View>
      </BackHeader>
    </View>
  );
}

const BADGE_HEIGHT = 21;
// Extends the stage button's touch target below the header, without adding to its height.
const STAGE_TARGET_OVERFLOW = MIN_TOUCH_TARGET - BADGE_HEIGHT;

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  header: { zIndex: 1 },
  content: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: MIN_TOUCH_TARGET },
  contactTarget: { position: 'absolute', inset: -spacing.xs, borderRadius: radii.control },
  pressed: { backgroundColor: colors.controlFill },
  inert: { pointerEvents: 'none' },
  texts: { flex: 1, gap: spacing.xxs, pointerEvents: 'box-none' },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: BADGE_HEIGHT,
    pointerEvents: 'box-none',
  },
  stage: {
    flexShrink: 1,
    paddingBottom: STAGE_TARGET_OVERFLOW,
    marginBottom: -STAGE_TARGET_OVERFLOW,
  },
  stageBadge: { flexDirection: 'row-reverse' },
  lifetimeValue: { flexShrink: 1 },
}));
