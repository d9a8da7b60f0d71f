import {
  countExcessCharacters,
  findUnsavedEmail,
  splitLinks,
} from '../../../src/features/inbox/messageText';

test.each([
  ['a', 1000, 0],
  ['a', 1001, 1],
  ['я', 500, 0],
  ['я', 503, 3],
  ['🍞', 251, 1],
])('%s repeated %i times exceeds the byte limit by %i characters', (text, count, expected) => {
  expect(countExcessCharacters(text.repeat(count))).toBe(expected);
});

test('surrounding whitespace does not count towards the byte limit', () => {
  expect(countExcessCharacters(` ${'a'.repeat(1000)}\n`)).toBe(0);
});

test('splits a web address from its trailing punctuation', () => {
  expect(splitLinks('See example.com/course, ok?')).toEqual([
    { text: 'See ' },
    { text: 'example.com/course', url: 'https://example.com/course' },
    { text: ', ok?' },
  ]);
});

test('does not link a file URL', () => {
  expect(splitLinks('file:///notes.txt')).toEqual([{ text: 'file:///notes.txt' }]);
});

test.each([
  ["it's Sam@Example.com, thanks!", 'sam@example.com'],
  ['ｓａｍ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'sam@example.com'],
  ['Nora@example.com', null],
  ['follow @sam.bakes', null],
])('finds the unsaved email address in "%s"', (text, expected) => {
  expect(findUnsavedEmail(text, { email: 'nora@example.com' })).toBe(expected);
});
