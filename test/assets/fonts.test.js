import { readdirSync, readFileSync } from 'node:fs';

test('Info.plist registers exactly the font files in assets/fonts', () => {
  const fontFileNames = readdirSync('assets/fonts').filter((name) => name.endsWith('.ttf'));

  const infoPlist = readFileSync('ios/Leadlight/Info.plist', 'utf8');
  const registeredFileNames = infoPlist.match(/(?<=<string>fonts\/)[^<]+/g);

  expect(registeredFileNames.sort()).toEqual(fontFileNames.sort());
});
