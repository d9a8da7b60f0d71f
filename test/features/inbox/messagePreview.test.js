import { getMessagePreview } from '../../../src/features/inbox/messagePreview';
import { buildLastMessage } from './builders';

test.each([
  [{ text: 'Hello\n\nthere' }, 'Hello there'],
  [{ text: 'Enjoy', direction: 'out' }, 'You: Enjoy'],
  [{ text: 'Done!', direction: 'out', automated: true }, 'Done!'],
  [{ text: 'so good', storyKind: 'reply' }, 'Replied to your story: so good'],
  [{ text: '', storyKind: 'mention' }, 'Mentioned you in their story'],
  [{ text: '', attachmentKind: 'audio' }, 'Voice message'],
  [{ text: '', attachmentKind: 'hologram' }, 'Attachment'],
  [{ text: '', unsent: true }, 'Message unsent'],
])('previews %j as "%s"', (fields, expected) => {
  expect(getMessagePreview(buildLastMessage(fields))).toBe(expected);
});

test('previews a conversation without messages', () => {
  expect(getMessagePreview(null)).toBe('No messages yet');
});
