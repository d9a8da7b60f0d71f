import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDeferred, createErrorResponse, mockRoute } from '../../../support';
import {
  countFrames,
  listLayerLabels,
  PICKED_PHOTO,
  pressButton,
  renderEditor,
} from '../../../support/storyEditor';

const AI_ROUTE = 'POST /ai/story-frames';
const PROMPT_LABEL = "What's the story about? (optional)";

function buildResponse({ body: { photoKeys } }) {
  const frames = photoKeys.map((photoKey, index) => ({
    photoKey,
    headline: `Headline ${index + 1}`,
    body: '',
    callToAction: 'Reply GUIDE',
    textPosition: 'bottom',
  }));
  return { frames };
}

async function openSheetWithPhotos(photoCount, editorOptions) {
  const { services } = await renderEditor(editorOptions);
  services.photoPicker.nextPhotos = Array(photoCount).fill(PICKED_PHOTO);
  pressButton('Write with AI');
  pressButton('Add from library');
  await screen.findAllByRole('checkbox');
  return { services };
}

const getWriteButton = () => screen.getByRole('button', { name: 'Write frames' });

test('appends a frame for each photo and shows the first', async () => {
  mockRoute(AI_ROUTE, buildResponse);
  await openSheetWithPhotos(2);

  pressButton('Write frames');

  await waitFor(() => expect(countFrames()).toBe(3));
  expect(listLayerLabels()).toEqual(['Photo', 'Text: Headline 1', 'Text: Reply GUIDE']);
});

test('one undo removes all the written frames', async () => {
  mockRoute(AI_ROUTE, buildResponse);
  await openSheetWithPhotos(2);
  pressButton('Write frames');
  await screen.findByLabelText('Frame 3');

  pressButton('Undo');

  expect(countFrames()).toBe(1);
});

test('sends the prompt and only the selected photos', async () => {
  const requests = mockRoute(AI_ROUTE, buildResponse);
  await openSheetWithPhotos(2);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Photo 1' }));
  fireEvent.changeText(screen.getByLabelText(PROMPT_LABEL), ' Friday launch ');

  pressButton('Write frames');

  await screen.findByLabelText('Frame 2');
  expect(requests[0].body).toEqual({ photoKeys: [expect.any(String)], prompt: 'Friday launch' });
});

test.each(['Cancel', 'Close'])('a response that arrives after %s is discarded', async (name) => {
  const response = createDeferred();
  const requests = mockRoute(AI_ROUTE, () => response.promise);
  await openSheetWithPhotos(1);
  pressButton('Write frames');
  await waitFor(() => expect(requests).toHaveLength(1));

  pressButton(name);
  await act(async () => response.resolve(buildResponse(requests[0])));

  expect(screen.queryByText("Couldn't write frames, try again.")).toBeNull();
  expect(countFrames()).toBe(1);
});

test.each([
  [502, 'ai_failed', "Couldn't write frames, try again."],
  [503, 'ai_not_configured', "AI writing isn't set up for this workspace."],
  [429, 'rate_limited', "You've written a lot of frames. Try again in a little while."],
])('status %i %s shows its message and keeps the prompt', async (status, code, message) => {
  mockRoute(AI_ROUTE, () => createErrorResponse(status, code));
  await openSheetWithPhotos(1);
  fireEvent.changeText(screen.getByLabelText(PROMPT_LABEL), 'Friday launch');

  pressButton('Write frames');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(PROMPT_LABEL)).toHaveDisplayValue('Friday launch');
});

test.each([
  [1, 6],
  [18, 2],
])('a story of %i frames accepts %i photos', async (frameCount, expectedPhotoCount) => {
  await openSheetWithPhotos(8, { frames: Array(frameCount).fill({}) });

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(expectedPhotoCount);
  expect(screen.getByRole('button', { name: 'Add from library' })).toBeDisabled();
});

test('is disabled without a photo', async () => {
  await renderEditor();

  pressButton('Write with AI');

  expect(getWriteButton()).toBeDisabled();
});

test('is disabled until the picked photos have been imported', async () => {
  const { services } = await openSheetWithPhotos(1);
  services.photoPicker.pickPhotos = () => createDeferred().promise;

  pressButton('Add from library');

  expect(getWriteButton()).toBeDisabled();
});

test('is disabled offline', async () => {
  await openSheetWithPhotos(1, { isOnline: false });

  expect(getWriteButton()).toBeDisabled();
  expect(screen.getByText("You're offline. AI writing needs a connection.")).toBeOnTheScreen();
});

test('a prompt over 500 characters is refused with a reason', async () => {
  await openSheetWithPhotos(1);

  fireEvent.changeText(screen.getByLabelText(PROMPT_LABEL), 'a'.repeat(501));

  expect(getWriteButton()).toBeDisabled();
  expect(screen.getByText('Use at most 500 characters.')).toBeOnTheScreen();
});
