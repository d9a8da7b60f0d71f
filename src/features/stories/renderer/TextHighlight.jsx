import { StyleSheet, Text, View } from 'react-native';

import { FLEX_ALIGNMENTS, getTextStyles } from './textStyle';

/** A solid highlight fits each typed line. Translucent boxes would darken where they overlap. */
function splitIntoBlocks({ text, highlight }) {
  return highlight === 'solid' ? text.split('\n') : [text];
}

/** `Text` gives an empty last line no height, unlike `TextInput`. */
function padEmptyLastLine(block) {
  return block.replace(/(^|\n)$/, '$1 ');
}

/**
 * Has the size of a text `payload`, measured by an invisible copy, and draws
 * its highlight. `children` are positioned absolutely, above the highlight.
 */
export function TextHighlight({ payload, unitSize, onLayout, children }) {
  const textStyles = getTextStyles(payload, unitSize);
  const alignItems = FLEX_ALIGNMENTS[payload.alignment];

  return (
    <View aria-hidden style={[styles.fit, textStyles.box, { alignItems }]} onLayout={onLayout}>
      {splitIntoBlocks(payload).map((block, index) => (
        <View key={index} style={styles.fit}>
          {block.trim() !== '' && <View style={[styles.highlight, textStyles.highlight]} />}
          <Text allowFontScaling={false} style={[textStyles.text, styles.sizingText]}>
            {padEmptyLastLine(block)}
          </Text>
        </View>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fit: { maxWidth: '100%' },
  highlight: { position: 'absolute', left: 0, right: 0 },
  sizingText: { paddingTop: 0, paddingBottom: 0, opacity: 0 },
});
