import { getContactDisplayName, getInitials } from '../../src/utils/names';

test.each([
  [{ handle: 'nora.bakes', name: 'Nora', email: 'nora@example.com' }, 'nora.bakes'],
  [{ handle: null, name: 'Nora', email: 'nora@example.com' }, 'Nora'],
  [{ handle: null, name: '', email: 'nora@example.com' }, 'nora@example.com'],
  [{ handle: null, name: null, email: null }, 'Instagram user'],
])('getContactDisplayName names %j as %s', (contact, expected) => {
  expect(getContactDisplayName(contact)).toBe(expected);
});

test.each([
  ['_nora.bakes', 'NO'],
  ['Ravi  Dev K.', 'RK'],
  ['🌸 e\u0301lise 🌸', 'ÉL'],
  ['𝓜𝓲𝓪', 'MI'],
  ['山田 花子', '山花'],
  ['किरण', 'किर'],
  ['🔥🔥', ''],
  [null, ''],
])('getInitials abbreviates %s as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
