/** The editor is black in both themes, so that nothing tints the story. */
export const editorColors = {
  background: '#000000',
  foreground: '#FFFFFF',
  chipFill: 'rgba(44, 42, 50, 0.9)',
  sliderTrack: 'rgba(255, 255, 255, 0.6)',
  sliderOutline: 'rgba(0, 0, 0, 0.4)',
  swatchRim: 'rgba(255, 255, 255, 0.35)',
  darkScrim: 'rgba(0, 0, 0, 0.62)',
  lightScrim: 'rgba(255, 255, 255, 0.75)',
  unsafeArea: 'rgba(0, 0, 0, 0.22)',
  outlineShadow: 'rgba(0, 0, 0, 0.2)',
  centerGuide: '#38BDF8',
  rotationGuide: '#FACC15',
};
