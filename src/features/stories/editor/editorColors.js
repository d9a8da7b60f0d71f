/** The editor is black in both themes, so that nothing tints the story. */
export const editorColors = {
  background: '#000000',
  foreground: '#FFFFFF',
  translucentFill: 'rgba(255, 255, 255, 0.16)',
  sliderTrack: 'rgba(255, 255, 255, 0.6)',
  swatchRim: 'rgba(255, 255, 255, 0.35)',
  placeholder: 'rgba(255, 255, 255, 0.6)',
  textToolScrim: 'rgba(0, 0, 0, 0.55)',
  unsafeArea: 'rgba(0, 0, 0, 0.22)',
  outlineShadow: 'rgba(0, 0, 0, 0.2)',
  centerGuide: '#38BDF8',
  rotationGuide: '#FACC15',
};
