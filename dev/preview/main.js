import { loadFonts } from './fonts';

// react-native-web reads the window size from visualViewport. On a desktop, the app must see the
// size of the phone frame instead.
Object.defineProperties(window.visualViewport, {
  width: { get: () => document.body.clientWidth },
  height: { get: () => document.body.clientHeight },
});

await loadFonts();
await import('virtual:preview-entry');
