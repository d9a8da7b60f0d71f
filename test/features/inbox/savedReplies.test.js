import {
  appendToDraft,
  findShortcutMatches,
  substituteFirstName,
} from '../../../src/features/inbox/savedReplies';
import { buildSavedReply } from './builders';

test.each([
  ['Hi {first_name}!', 'Nora Lind', 'Hi Nora!'],
  ['Hi {First_Name}!', '🌾 Zoë | baker', 'Hi Zoë!'],
  ['Hi {first_name}!', '𝓛𝓮𝓷𝓪', 'Hi Lena!'],
  ['Hi {first_name}!', 'ليلى حسن', 'Hi ليلى!'],
  ['Hi {first_name}!', null, 'Hi!'],
  ['Thanks, {first_name}.', '🍞', 'Thanks.'],
  ['{first_name}, welcome', null, 'welcome'],
])('"%s" for the name %s is "%s"', (text, name, expected) => {
  expect(substituteFirstName(text, name)).toBe(expected);
});

describe('findShortcutMatches', () => {
  const savedReplies = [
    buildSavedReply({ title: 'Refund', text: 'The café course is refundable.' }),
    buildSavedReply({ title: 'Café course', text: 'It starts in May.' }),
  ];

  test.each([
    ['/', ['Refund', 'Café course']],
    ['Hello /CAFE', ['Café course', 'Refund']],
    ['/may', ['Café course']],
    ['50/', []],
    ['example.com/ref', []],
    ['/ref then', []],
  ])('"%s" matches %j', (draft, expectedTitles) => {
    const titles = findShortcutMatches(savedReplies, draft).map(({ title }) => title);

    expect(titles).toEqual(expectedTitles);
  });
});

test.each([
  ['', 'It is $&.'],
  ['/pri', 'It is $&.'],
  ['Sure! /pri', 'Sure! It is $&.'],
  ['Sure!', 'Sure! It is $&.'],
])('appending to the draft "%s" gives "%s"', (draft, expected) => {
  expect(appendToDraft(draft, 'It is $&.')).toBe(expected);
});
