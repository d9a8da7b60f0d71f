import { describeAttachmentKind, STORY_CONTEXT_LABELS } from './attachments';

export const UNSENT_MESSAGE_TEXT = 'Message unsent';

function describeContent({ text, attachmentKind, storyKind, unsent }) {
  if (unsent) {
    return UNSENT_MESSAGE_TEXT;
  }
  const singleLineText = text.replace(/\s+/g, ' ').trim();
  if (storyKind) {
    return [STORY_CONTEXT_LABELS[storyKind], singleLineText].filter(Boolean).join(': ');
  }
  return singleLineText || describeAttachmentKind(attachmentKind).label;
}

/** Returns one line for a conversation's `lastMessage`, which can be null. */
export function getMessagePreview(lastMessage) {
  if (!lastMessage) {
    return 'No messages yet';
  }
  const isManualReply = lastMessage.direction === 'out' && !lastMessage.automated;
  return `${isManualReply ? 'You: ' : ''}${describeContent(lastMessage)}`;
}
