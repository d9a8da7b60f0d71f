import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createPhotoLayer } from '../../../../src/features/stories/document/factories';
import { createDeferred, createErrorResponse, createId, mockRoute } from '../../../support';
import { PICKED_PHOTO, pressButton, renderEditor } from '../../../support/storyEditor';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const TWO_FRAMES = { frames: [{}, {}] };

beforeEach(() => {
  captureRef.mockReset();
  captureRef.mockImplementation(async () => `file:///capture-${captureRef.mock.calls.length}.png`);
});

function chooseExportOption(name) {
  pressButton('Export');
  pressButton(new RegExp(name));
}

test('"Export story" saves every frame in order', async () => {
  const { services } = await renderEditor(TWO_FRAMES);

  chooseExportOption('Export story');

  await screen.findByText('Saved 2 frames to Photos');
  expect(services.photoLibrary.savedUris).toEqual([
    'file:///capture-1.png',
    'file:///capture-2.png',
  ]);
});

test('"Export story" uploads the PNGs with the next sync', async () => {
  const { server } = await renderEditor(TWO_FRAMES);

  chooseExportOption('Export story');

  await waitFor(() => expect(server.exportRequests).toHaveLength(1));
  expect(server.exportRequests[0].body.mediaKeys).toHaveLength(2);
});

test('"Save to Photos" saves one frame', async () => {
  const { services } = await renderEditor(TWO_FRAMES);

  chooseExportOption('Save to Photos');

  await screen.findByText('Saved 1 frame to Photos');
  expect(services.photoLibrary.savedUris).toHaveLength(1);
});

test('a frame is captured only after its photo has loaded', async () => {
  const { services } = await renderEditor();
  services.photoPicker.nextPhotos = [PICKED_PHOTO];
  pressButton('Add photo');
  await screen.findByLabelText('Photo');

  chooseExportOption('Export story');
  await expect(screen.findByText(/^Saved 1 frame/, {}, { timeout: 300 })).rejects.toThrow();
  screen.UNSAFE_getAllByType(Image).forEach((image) => fireEvent(image, 'load'));

  expect(await screen.findByText('Saved 1 frame to Photos')).toBeOnTheScreen();
});

test('a photo that cannot be downloaded stops the export', async () => {
  mockRoute('GET /media/:key', () => createErrorResponse(404, 'not_found'));
  const layers = [createPhotoLayer({ mediaKey: createId(), aspectRatio: 1 })];
  await renderEditor({ frames: [{ layers }] });

  chooseExportOption('Export story');

  await screen.findByText("A photo hasn't reached this phone yet");
  expect(captureRef).not.toHaveBeenCalled();
});

test('Cancel during rendering saves nothing', async () => {
  const capture = createDeferred();
  captureRef.mockReturnValue(capture.promise);
  const { services } = await renderEditor();
  chooseExportOption('Export story');
  await waitFor(() => expect(captureRef).toHaveBeenCalled());

  pressButton('Cancel');
  await act(async () => capture.resolve('file:///capture.png'));

  expect(services.photoLibrary.savedUris).toEqual([]);
  expect(screen.getByText('Export story')).toBeOnTheScreen();
});

test('a failed save is not retried and reports the frames that were saved', async () => {
  const savePhoto = jest.fn().mockResolvedValueOnce().mockRejectedValue(new Error('Disk is full'));
  await renderEditor({ ...TWO_FRAMES, services: { photoLibrary: { savePhoto } } });

  chooseExportOption('Export story');

  await screen.findByText('1 of 2 frames were saved to Photos.');
  expect(savePhoto).toHaveBeenCalledTimes(2);
});

test('denied photo access shows "Allow Photos in Settings"', async () => {
  const { services } = await renderEditor();
  services.photoLibrary.isDenied = true;

  chooseExportOption('Export story');

  expect(await screen.findByText('Allow Photos in Settings')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeEnabled();
});

test('sharing without the stories app shows "Install the app to share."', async () => {
  const { services } = await renderEditor();
  services.storySharing.isInstalled = false;

  pressButton('Share');

  await screen.findByText('Install the app to share.');
  expect(services.storySharing.sharedUris).toEqual([]);
});

test('closing the sheet during the check for the stories app shares nothing', async () => {
  const installCheck = createDeferred();
  const { services } = await renderEditor();
  services.storySharing.isAppInstalled = () => installCheck.promise;
  pressButton('Share');

  pressButton('Close');
  await act(async () => installCheck.resolve(true));

  await expect(
    waitFor(() => expect(captureRef).toHaveBeenCalled(), { timeout: 300 }),
  ).rejects.toThrow();
});

test('sharing in a build without an app ID says that it is not set up', async () => {
  const { services } = await renderEditor();
  services.storySharing.isConfigured = false;

  pressButton('Share');

  await screen.findByText("Sharing isn't set up in this version of Leadlight");
  expect(services.storySharing.sharedUris).toEqual([]);
});
