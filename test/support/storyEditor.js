import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFrame } from '../../src/features/stories/document/factories';
import { insertFrames } from '../../src/features/stories/document/operations';
import { StoryEditorScreen } from '../../src/features/stories/screens/StoryEditorScreen';
import { renderScreen } from './render';
import { addLocalStory, mockStoryServer } from './stories';

const STAGE_LAYOUT = { nativeEvent: { layout: { width: 360, height: 640 } } };

export const PICKED_PHOTO = {
  uri: 'file:///loaf.jpg',
  width: 900,
  height: 1600,
  type: 'image/jpeg',
};

async function layOutCanvas() {
  fireEvent(await screen.findByTestId('canvas-stage'), 'layout', STAGE_LAYOUT);
}

/** Opens the editor on a new story. Each of `frames` is `{background?, layers?}`. */
export async function renderEditor({ frames = [{}], ...options } = {}) {
  const server = mockStoryServer();
  const storyId = await addLocalStory({ frames: insertFrames([], frames.map(createFrame)) });
  const view = await renderScreen(StoryEditorScreen, { params: { storyId }, ...options });
  await layOutCanvas();
  return { ...view, server, storyId, routeName: view.getCurrentRoute().name };
}

/** Opens the story of a `renderEditor` result again, after the editor has been closed. */
export async function reopenEditor({ navigationRef, routeName, storyId }) {
  act(() => navigationRef.navigate(routeName, { storyId }));
  await layOutCanvas();
}

export function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

export function performAccessibilityAction(label, actionName) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
}

export function countFrames() {
  return screen.getAllByLabelText(/^Frame \d+$/).length;
}

/** Returns the labels of the layers on the canvas, back to front. */
export function listLayerLabels() {
  return screen
    .queryAllByLabelText(/^(Text: |Sticker: |Photo$|Drawing$)/)
    .map((layer) => layer.props['aria-label']);
}
