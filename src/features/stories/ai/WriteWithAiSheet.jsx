import { useState } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../api/connectivity';
import { Button, Notice, Sheet, spacing, Text, TextField, useTheme } from '../../../design-system';
import { countCharacters } from '../../../utils/text';
import { MAX_FRAME_COUNT } from '../document/format';
import { PhotoAccessNotice } from '../editor/photoAccess';
import { PhotoSelector } from './PhotoSelector';
import { useFrameWriter } from './useFrameWriter';
import { usePhotoSelection } from './usePhotoSelection';

const MAX_PHOTO_COUNT = 6;
const MAX_PROMPT_LENGTH = 500;

const DEFAULT_ERROR_MESSAGE = "Couldn't write frames, try again.";
const ERROR_MESSAGES = {
  ai_not_configured: "AI writing isn't set up for this workspace.",
  rate_limited: "You've written a lot of frames. Try again in a little while.",
};

/** Holds its own text: the sheet's portal passes props on late, which would move the cursor. */
function PromptField({ initialValue, isTooLong, onChangeText }) {
  const [value, setValue] = useState(initialValue);

  function handleChangeText(text) {
    setValue(text);
    onChangeText(text);
  }

  return (
    <TextField
      multiline
      label="What's the story about? (optional)"
      placeholder="My new guide launches on Friday. Ask people to reply GUIDE."
      value={value}
      error={isTooLong && `Use at most ${MAX_PROMPT_LENGTH} characters.`}
      characterLimit={MAX_PROMPT_LENGTH}
      inputStyle={styles.prompt}
      onChangeText={handleChangeText}
    />
  );
}

function WritingProgress({ onCancel }) {
  const { colors } = useTheme();

  return (
    <>
      <View role="status" aria-live="polite" style={styles.progress}>
        <ActivityIndicator size="large" color={colors.accent} />
        <Text variant="section">Writing your frames…</Text>
        <Text variant="secondary" color="textSecondary" align="center">
          You can edit every word afterwards.
        </Text>
      </View>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </>
  );
}

export function WriteWithAiSheet({ isOpen, frames, onWritten, onClose }) {
  const isOnline = useIsOnline();
  const photoLimit = Math.min(MAX_PHOTO_COUNT, MAX_FRAME_COUNT - frames.length);
  const selection = usePhotoSelection(frames, photoLimit);
  const [prompt, setPrompt] = useState('');
  const writer = useFrameWriter((writtenFrames) => {
    onWritten(writtenFrames);
    selection.reset();
    onClose();
  });

  const photoCount = selection.selectedPhotos.length;
  const isPromptTooLong = countCharacters(prompt) > MAX_PROMPT_LENGTH;
  const canWrite = isOnline && photoCount > 0 && !selection.isImporting && !isPromptTooLong;

  function startWriting() {
    Keyboard.dismiss();
    writer.writeFrames({ photos: selection.selectedPhotos, prompt: prompt.trim() });
  }

  function closeSheet() {
    writer.cancel();
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Write with AI"
      subtitle="One frame for each photo, in the voice of your recent captions."
      onClose={closeSheet}
    >
      {writer.isWriting ? (
        <WritingProgress onCancel={writer.cancel} />
      ) : (
        <>
          <Text variant="label" color="textSecondary">
            {`Photos · ${photoCount} of ${photoLimit}`}
          </Text>
          <PhotoSelector
            photos={selection.photos}
            selectedKeys={selection.selectedKeys}
            isFull={selection.isFull}
            isImporting={selection.isImporting}
            onToggle={selection.togglePhoto}
            onAdd={selection.addFromLibrary}
          />
          {selection.isAccessDenied && <PhotoAccessNotice />}
          <PromptField initialValue={prompt} isTooLong={isPromptTooLong} onChangeText={setPrompt} />
          {photoLimit === 0 && (
            <Notice tone="warning" message="This story is full. Delete a frame to make room." />
          )}
          {!isOnline && (
            <Notice
              tone="warning"
              icon="cloud-off-outline"
              message="You're offline. AI writing needs a connection."
            />
          )}
          {isOnline && writer.error && (
            <Notice
              tone="danger"
              message={ERROR_MESSAGES[writer.error.code] ?? DEFAULT_ERROR_MESSAGE}
            />
          )}
          <Button
            label="Write frames"
            icon="creation"
            disabled={!canWrite}
            onPress={startWriting}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  prompt: { minHeight: 72 },
  progress: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xxxl },
});
