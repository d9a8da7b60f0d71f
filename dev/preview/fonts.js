import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';

const urlsByPath = import.meta.glob('../../assets/fonts/**/*.{ttf,otf}', {
  eager: true,
  import: 'default',
  query: '?url',
});

function getFamilyName(fontPath) {
  return fontPath.match(/([^/]+)\.\w+$/)[1];
}

function createFontFaceRule(familyName, url) {
  return `@font-face { font-family: '${familyName}'; src: url('${url}'); }`;
}

/** Loads every font before the first layout, as a phone does. A family is named after its file. */
export async function loadFonts() {
  const style = document.createElement('style');
  style.textContent = [
    createFontFaceRule('MaterialDesignIcons', iconFontUrl),
    ...Object.entries(urlsByPath).map(([path, url]) =>
      createFontFaceRule(getFamilyName(path), url),
    ),
  ].join('\n');
  document.head.append(style);
  await Promise.all([...document.fonts].map((fontFace) => fontFace.load()));
}
