import { StyleSheet } from 'react-native';

import { spacing } from '../../../../design-system';
import { FadingControls } from './FadingControls';
import { SizeSlider } from './SizeSlider';

/** In canvas units. */
const MIN_PEN_WIDTH = 4;
const MAX_PEN_WIDTH = 90;

export function PenWidthSlider({ width, feedback, onChange }) {
  return (
    <FadingControls feedback={feedback} style={styles.slider}>
      <SizeSlider
        label="Pen width"
        value={width}
        minimum={MIN_PEN_WIDTH}
        maximum={MAX_PEN_WIDTH}
        onChange={onChange}
      />
    </FadingControls>
  );
}

const styles = StyleSheet.create({
  slider: { position: 'absolute', left: spacing.xs },
});
