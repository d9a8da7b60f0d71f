import { formatTime } from '../../utils/dates';

/** Returns the sender of an outbound manual message, or null if it is the user with `userId`. */
export function getOtherAuthorName({ direction, automated, authorId, authorName }, userId) {
  if (direction === 'in' || automated || authorId === userId) {
    return null;
  }
  return authorId ? (authorName ?? 'Teammate') : 'Instagram app';
}

/** Returns the line under a message that has not failed, or '' where its group continues. */
export function getMessageCaption({ message, isLastOfGroup }, userId) {
  const { direction, automated, status, edited, unsent, sentAt } = message;
  if (status === 'sending') {
    return automated ? 'Queued' : 'Sending…';
  }
  const editLabel = edited && !unsent ? 'Edited' : '';
  if (!isLastOfGroup) {
    return editLabel;
  }
  return [
    getOtherAuthorName(message, userId),
    editLabel,
    direction === 'out' && 'Sent',
    formatTime(sentAt),
  ]
    .filter(Boolean)
    .join(' · ');
}
