import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  createFrame,
  createStickerLayer,
  createTextLayer,
} from '../../../../src/features/stories/document/factories';
import { MAX_FRAME_COUNT } from '../../../../src/features/stories/document/format';
import { ROUTES } from '../../../../src/navigation/routes';
import { createDeferred, emitEvent } from '../../../support';
import {
  countFrames,
  listLayerLabels,
  performAccessibilityAction,
  PICKED_PHOTO,
  pressButton,
  renderEditor,
  reopenEditor,
} from '../../../support/storyEditor';

const buildStickerFrame = (...stickerIds) => ({
  layers: stickerIds.map((stickerId) => createStickerLayer(stickerId)),
});

function typeText(...values) {
  values.forEach((value) => fireEvent.changeText(screen.getByLabelText('Story text'), value));
}

function addSticker(name) {
  pressButton('Add sticker');
  pressButton(name);
}

function chooseFromFrameMenu(frameLabel, actionLabel) {
  performAccessibilityAction(frameLabel, 'activate');
  pressButton(actionLabel);
}

async function startSlowImport(options) {
  const selection = createDeferred();
  const photoPicker = { pickPhotos: () => selection.promise };
  const editor = await renderEditor({ ...options, services: { photoPicker } });
  pressButton('Add photo');
  return { editor, finishImport: () => act(async () => selection.resolve([PICKED_PHOTO])) };
}

function expectSyncedFrames({ server, storyId }, expectedFrames) {
  return waitFor(() => expect(server.stories.get(storyId)?.frames).toMatchObject(expectedFrames));
}

describe('text', () => {
  test('is saved with its font, colour, alignment, highlight and size', async () => {
    const editor = await renderEditor();

    pressButton('Add text');
    typeText(' Launch day ');
    fireEvent.press(screen.getByRole('radio', { name: 'Script' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Yellow' }));
    pressButton('Alignment: centre');
    pressButton('Highlight: none');
    performAccessibilityAction('Text size', 'increment');
    pressButton('Done');

    const payload = {
      text: 'Launch day',
      fontIndex: 3,
      color: '#FACC15',
      alignment: 'left',
      highlight: 'solid',
      fontSize: 104,
    };
    await expectSyncedFrames(editor, [{ layers: [{ payload }] }]);
  });

  test.each([
    ['#FBF3E4', '#15111F'],
    ['#5B21B6,#FDBA74', '#FFFFFF'],
  ])('on the background %s starts in the colour %s', async (background, color) => {
    const editor = await renderEditor({ frames: [{ background }] });

    pressButton('Add text');
    typeText('Hello');

    await expectSyncedFrames(editor, [{ layers: [{ payload: { color } }] }]);
  });

  test('typed in one go is one undo step', async () => {
    await renderEditor();
    pressButton('Add text');
    typeText('H', 'He', 'Hey');
    pressButton('Done');

    pressButton('Undo');

    expect(listLayerLabels()).toEqual([]);
  });

  test('left blank adds nothing', async () => {
    await renderEditor();

    pressButton('Add text');
    typeText('H', ' ');
    pressButton('Done');

    expect(listLayerLabels()).toEqual([]);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('keeps its stacking order when it is cleared and retyped', async () => {
    const layers = [createTextLayer({ text: 'Old' }), createStickerLayer('fire')];
    await renderEditor({ frames: [{ layers }] });

    performAccessibilityAction('Text: Old', 'activate');
    typeText('', 'New');
    pressButton('Done');

    expect(listLayerLabels()).toEqual(['Text: New', 'Sticker: Fire']);
  });

  test("is kept when the system's back action closes the tool", async () => {
    const { navigationRef } = await renderEditor();
    pressButton('Add text');
    typeText('Hello');

    act(() => navigationRef.goBack());

    expect(listLayerLabels()).toEqual(['Text: Hello']);
  });
});

describe('layers', () => {
  test.each([
    ['Bring to front', ['Sticker: Sun', 'Sticker: Rocket', 'Sticker: Fire']],
    ['Send to back', ['Sticker: Fire', 'Sticker: Sun', 'Sticker: Rocket']],
    ['Duplicate', ['Sticker: Sun', 'Sticker: Fire', 'Sticker: Rocket', 'Sticker: Fire']],
    ['Delete', ['Sticker: Sun', 'Sticker: Rocket']],
  ])('"%s" applies to the selected layer', async (buttonName, expectedLabels) => {
    await renderEditor({ frames: [buildStickerFrame('sun', 'fire', 'rocket')] });
    performAccessibilityAction('Sticker: Fire', 'activate');

    pressButton(buttonName);

    expect(listLayerLabels()).toEqual(expectedLabels);
  });

  test('a screen reader can move, enlarge and rotate a layer', async () => {
    const editor = await renderEditor({ frames: [buildStickerFrame('fire')] });

    for (const actionName of ['moveUp', 'enlarge', 'rotateLeft']) {
      performAccessibilityAction('Sticker: Fire', actionName);
    }

    await expectSyncedFrames(editor, [{ layers: [{ y: 0.45, scale: 1.2, rotation: -15 }] }]);
  });

  test('a new sticker does not hide the text in the centre', async () => {
    const editor = await renderEditor({ frames: [{ layers: [createTextLayer({ text: 'Hi' })] }] });

    addSticker('Rocket');

    await expectSyncedFrames(editor, [{ layers: [{ y: 0.5 }, { y: 0.34 }] }]);
  });

  test('redo restores an undone sticker', async () => {
    await renderEditor();
    addSticker('Rocket');
    pressButton('Undo');

    pressButton('Redo');

    expect(listLayerLabels()).toEqual(['Sticker: Rocket']);
  });

  test('a sticker from a later release stays in the frame', async () => {
    await renderEditor({ frames: [buildStickerFrame('not-bundled')] });

    expect(listLayerLabels()).toEqual(['Sticker: Unknown']);
  });

  test('a picked photo is added behind the other layers', async () => {
    const { services } = await renderEditor({ frames: [buildStickerFrame('fire')] });
    services.photoPicker.nextPhotos = [PICKED_PHOTO];

    pressButton('Add photo');

    await waitFor(() => expect(listLayerLabels()).toEqual(['Photo', 'Sticker: Fire']));
  });

  test('a slow import adds its photo to the frame on which it started', async () => {
    const { editor, finishImport } = await startSlowImport({ frames: [{}, {}] });
    performAccessibilityAction('Frame 2', 'activate');

    await finishImport();

    await expectSyncedFrames(editor, [{ layers: [{ kind: 'photo' }] }, { layers: [] }]);
  });

  test('an import that outlasts the editor does not overwrite later edits', async () => {
    const { editor, finishImport } = await startSlowImport();
    pressButton('Back');
    await reopenEditor(editor);
    addSticker('Rocket');

    await finishImport();

    expect(listLayerLabels()).toEqual(['Sticker: Rocket']);
  });

  test('denied photo access offers to open Settings', async () => {
    const { services } = await renderEditor();
    services.photoPicker.isDenied = true;

    pressButton('Add photo');
    await screen.findByText('Allow Photos in Settings');
    pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('frames', () => {
  test('a chosen background is saved', async () => {
    const editor = await renderEditor();

    pressButton('Change background');
    fireEvent.press(screen.getByRole('radio', { name: 'Cream' }));

    await expectSyncedFrames(editor, [{ background: '#FBF3E4' }]);
  });

  test('a duplicate follows its original', async () => {
    const [red, blue] = [{ background: '#FF0000' }, { background: '#0000FF' }];
    const editor = await renderEditor({ frames: [red, blue] });

    chooseFromFrameMenu('Frame 1', 'Duplicate frame');

    await expectSyncedFrames(editor, [red, red, blue]);
  });

  test('deleting a frame shows the next one', async () => {
    await renderEditor({ frames: [buildStickerFrame('fire'), buildStickerFrame('sun')] });

    chooseFromFrameMenu('Frame 1', 'Delete frame');

    expect(listLayerLabels()).toEqual(['Sticker: Sun']);
  });

  test('deleting the only frame leaves an empty one', async () => {
    await renderEditor({ frames: [buildStickerFrame('fire')] });

    chooseFromFrameMenu('Frame 1', 'Delete frame');

    expect(countFrames()).toBe(1);
    expect(listLayerLabels()).toEqual([]);
  });

  test('undo returns to the frame that it changes', async () => {
    await renderEditor({ frames: [buildStickerFrame('sun'), {}] });
    addSticker('Rocket');
    performAccessibilityAction('Frame 2', 'activate');

    pressButton('Undo');

    expect(listLayerLabels()).toEqual(['Sticker: Sun']);
  });

  test('a full story refuses another frame and says why', async () => {
    await renderEditor({ frames: Array(MAX_FRAME_COUNT).fill({}) });

    pressButton('Add frame');

    expect(await screen.findByText('A story can have up to 20 frames.')).toBeOnTheScreen();
    expect(countFrames()).toBe(MAX_FRAME_COUNT);
  });
});

describe('changes from another device', () => {
  test('appear on the canvas and cannot be undone', async () => {
    const { server, storyId } = await renderEditor();
    pressButton('Add frame');
    await screen.findByText('Saved');

    const item = server.editStory(storyId, { frames: [createFrame(buildStickerFrame('sun'))] });
    await emitEvent('story.updated', { item });

    await waitFor(() => expect(listLayerLabels()).toEqual(['Sticker: Sun']));
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('a deletion closes the editor and says why', async () => {
    const { server, storyId, getCurrentRoute } = await renderEditor();
    await screen.findByText('Saved');

    server.removeStory(storyId);
    await emitEvent('story.updated', { removedId: storyId });

    await waitFor(() => expect(getCurrentRoute().name).toBe(ROUTES.TABS));
    expect(screen.getByText('This story was deleted on another device.')).toBeOnTheScreen();
  });
});
