import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../design-system';
import { CANVAS_WIDTH, MAX_FONT_SIZE, MAX_TEXT_LENGTH, MIN_FONT_SIZE } from '../document/format';
import { INK_COLORS, isLightColor } from '../renderer/palette';
import { TextHighlight } from '../renderer/TextHighlight';
import { FLEX_ALIGNMENTS, getTextStyles, MAX_TEXT_WIDTH } from '../renderer/textStyle';
import { FontChips } from './controls/FontChips';
import { SizeSlider } from './controls/SizeSlider';
import { SwatchRow } from './controls/SwatchRow';
import { DoneButton, ToolButtons } from './controls/TopBar';
import { editorColors } from './editorColors';

const PLACEHOLDER = 'Type here';
const PLACEHOLDER_ALPHA = 'A0';

const ALIGNMENTS = {
  center: { label: 'centre', icon: 'format-align-center', next: 'left' },
  left: { label: 'left', icon: 'format-align-left', next: 'right' },
  right: { label: 'right', icon: 'format-align-right', next: 'center' },
};

const HIGHLIGHTS = {
  none: { label: 'none', icon: 'alpha-a-box-outline', next: 'solid' },
  solid: { label: 'solid', icon: 'alpha-a-box', next: 'translucent' },
  translucent: { label: 'soft', icon: 'alpha-a-circle', next: 'none' },
};

/** An input that looks and wraps like the layer. `TextHighlight` gives it its height. */
function StyledTextInput({ payload, unitSize, onChangeText }) {
  const textStyles = getTextStyles(payload, unitSize);
  const sizingPayload = payload.text
    ? payload
    : { ...payload, text: PLACEHOLDER, highlight: 'none' };

  return (
    <View
      style={{ width: MAX_TEXT_WIDTH * unitSize, alignItems: FLEX_ALIGNMENTS[payload.alignment] }}
    >
      <TextHighlight payload={sizingPayload} unitSize={unitSize} />
      <TextInput
        autoFocus
        multiline
        aria-label="Story text"
        value={payload.text}
        maxLength={MAX_TEXT_LENGTH}
        placeholder={PLACEHOLDER}
        placeholderTextColor={`${payload.color}${PLACEHOLDER_ALPHA}`}
        allowFontScaling={false}
        scrollEnabled={false}
        keyboardAppearance="dark"
        cursorColor={textStyles.text.color}
        style={[StyleSheet.absoluteFill, textStyles.text, styles.input]}
        onChangeText={onChangeText}
      />
    </View>
  );
}

/** Covers the canvas with the shade against which the edited text is legible. */
export function TextToolScrim({ payload }) {
  const isDarkText = payload.highlight === 'none' && !isLightColor(payload.color);
  return (
    <View style={[StyleSheet.absoluteFill, isDarkText ? styles.lightScrim : styles.darkScrim]} />
  );
}

/** Edits a text `layer` over the dimmed canvas, calling `onChange(layer)` on each change. */
export function TextTool({ layer, canvasWidth, onChange, onDone }) {
  const insets = useSafeAreaInsets();
  const [inputAreaHeight, setInputAreaHeight] = useState(Infinity);
  const { payload } = layer;
  const alignment = ALIGNMENTS[payload.alignment];
  const highlight = HIGHLIGHTS[payload.highlight];

  function changePayload(change) {
    onChange({ ...layer, payload: { ...payload, ...change } });
  }

  const tools = [
    {
      icon: alignment.icon,
      label: `Alignment: ${alignment.label}`,
      onPress: () => changePayload({ alignment: alignment.next }),
    },
    {
      icon: highlight.icon,
      label: `Highlight: ${highlight.label}`,
      onPress: () => changePayload({ highlight: highlight.next }),
    },
  ];

  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <KeyboardAvoidingView
        automaticOffset
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <View style={[styles.header, { minWidth: canvasWidth, marginTop: insets.top }]}>
          <ToolButtons tools={tools} />
          <DoneButton onPress={onDone} />
        </View>
        <View
          style={styles.fill}
          onLayout={(event) => setInputAreaHeight(event.nativeEvent.layout.height)}
        >
          <ScrollView
            keyboardShouldPersistTaps="always"
            contentContainerStyle={styles.inputContent}
          >
            <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onDone} />
            <StyledTextInput
              payload={payload}
              unitSize={canvasWidth / CANVAS_WIDTH}
              onChangeText={(text) => changePayload({ text })}
            />
          </ScrollView>
          <View style={styles.slider}>
            <SizeSlider
              label="Text size"
              value={payload.fontSize}
              minimum={MIN_FONT_SIZE}
              maximum={MAX_FONT_SIZE}
              maxHeight={inputAreaHeight}
              onChange={(fontSize) => changePayload({ fontSize })}
            />
          </View>
        </View>
        <View style={[styles.footer, { marginBottom: insets.bottom }]}>
          <FontChips
            fontIndex={payload.fontIndex}
            onChange={(fontIndex) => changePayload({ fontIndex })}
          />
          <SwatchRow
            label="Text colour"
            swatches={INK_COLORS}
            value={payload.color}
            onChange={(color) => changePayload({ color })}
          />
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  darkScrim: { backgroundColor: editorColors.darkScrim },
  lightScrim: { backgroundColor: editorColors.lightScrim },
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignSelf: 'center', padding: spacing.sm, paddingBottom: 0 },
  inputContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  input: { textAlignVertical: 'top', overflow: 'hidden', outlineStyle: 'solid', outlineWidth: 0 },
  slider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  footer: { gap: spacing.xs, paddingVertical: spacing.sm },
});
