import { Avatar, Card, GroupedRow, IconTile, ListRow, SectionHeader } from '../../../design-system';
import { getContactAvatarProps, getContactDisplayName } from '../../../utils/names';
import { CountdownBadge } from '../../inbox/components/CountdownBadge';
import { getMessagePreview } from '../../inbox/messagePreview';

/** A row has no room for the inbox's badges, so their labels become prefixes. */
function describeLastMessage(lastMessage) {
  if (lastMessage?.status === 'failed') {
    return `Not sent: ${lastMessage.text}`;
  }
  return `${lastMessage?.automated ? 'Auto: ' : ''}${getMessagePreview(lastMessage)}`;
}

export function ReplySoonCard({ conversations, onOpenConversation, onOpenInbox }) {
  if (conversations.length === 0) {
    return (
      <>
        <SectionHeader title="Reply soon" />
        <Card isPadded={false}>
          <ListRow
            leading={<IconTile icon="check" tone="success" size={40} />}
            title="You're all caught up"
            subtitle="No DMs are waiting for a reply."
            numberOfLines={2}
          />
        </Card>
      </>
    );
  }
  return (
    <>
      <SectionHeader title="Reply soon" actionLabel="See all" onAction={onOpenInbox} />
      {conversations.map(({ id, contact, lastMessage, lastInboundAt }, index) => (
        <GroupedRow key={id} isFirst={index === 0} isLast={index === conversations.length - 1}>
          <ListRow
            leading={<Avatar {...getContactAvatarProps(contact)} size={40} />}
            title={getContactDisplayName(contact)}
            subtitle={describeLastMessage(lastMessage)}
            trailing={<CountdownBadge lastInboundAt={lastInboundAt} suffix="left" />}
            onPress={() => onOpenConversation(id)}
          />
        </GroupedRow>
      ))}
    </>
  );
}
