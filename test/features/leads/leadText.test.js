import { describeLastEvent, describeLeadSource } from '../../../src/features/leads/leadText';

test.each([
  ['dm', 'Sent a DM', 'Yes\n please', '“Yes please”'],
  ['dm', 'Replied to your story', 'so good', '“so good”'],
  ['dm', 'Sent a photo', null, 'Sent a photo'],
  ['comment', 'Commented GUIDE', 'guide please', '“guide please”'],
  ['web_visit', 'Visited your website', '/course', 'Visited your website · /course'],
])('describes the %s event "%s"', (type, summary, detail, expected) => {
  expect(describeLastEvent({ type, summary, detail })).toBe(expected);
});

test('describes an outbound DM by its summary alone', () => {
  const event = { type: 'dm', summary: 'You replied', detail: 'It does', isOutbound: true };

  expect(describeLastEvent(event)).toBe('You replied');
});

test.each([
  ['comment_keyword', 'GUIDE', 'Commented GUIDE'],
  ['story_reply', 'GUIDE', 'Story reply · GUIDE'],
  ['web_signup', null, 'Website sign-up'],
])('describes the source %s with the keyword %s', (source, keyword, expected) => {
  expect(describeLeadSource({ source, keyword })).toBe(expected);
});
