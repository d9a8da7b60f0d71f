import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import { launchImageLibrary } from 'react-native-image-picker';
import Share from 'react-native-share';

import { createStoryServices } from '../../src/native/storyServices';
import { PhotoAccessDeniedError } from '../../src/utils/PhotoAccessDeniedError';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('@react-native-community/image-editor', () => ({}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-share', () => ({
  Social: { INSTAGRAM_STORIES: 'instagramstories' },
  isPackageInstalled: jest.fn(),
  shareSingle: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({
  Dirs: { DocumentDir: '/documents' },
  Util: { dirname: require('node:path').dirname },
  FileSystem: {
    cp: jest.fn(),
    fetch: jest.fn(),
    mkdir: jest.fn(),
    mv: jest.fn(),
    readFile: jest.fn(),
  },
}));

const { fileStorage, photoLibrary, photoPicker, storySharing } = createStoryServices({
  facebookAppId: '1234',
});

function emulateAndroid(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

afterEach(() => jest.restoreAllMocks());

describe('photoPicker', () => {
  test('resolves with no photos when cancelled', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await photoPicker.pickPhotos({ limit: 6 })).toEqual([]);
  });

  test('reports denied access', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

    await expect(photoPicker.pickPhotos({ limit: 1 })).rejects.toThrow(PhotoAccessDeniedError);
  });
});

describe('photoLibrary', () => {
  test('treats the read-back error of add-only access as success', async () => {
    CameraRoll.saveAsset.mockRejectedValue({ code: 'E_UNABLE_TO_SAVE', domain: 'RCTErrorDomain' });

    await expect(photoLibrary.savePhoto('file:///frame.png')).resolves.toBeUndefined();
  });

  test('reports a failed save', async () => {
    const error = { code: 'E_UNABLE_TO_SAVE', domain: 'PHPhotosErrorDomain' };
    CameraRoll.saveAsset.mockRejectedValue(error);

    await expect(photoLibrary.savePhoto('file:///frame.png')).rejects.toBe(error);
  });

  test('reports denied access on iOS', async () => {
    CameraRoll.saveAsset.mockRejectedValue({ code: 'E_PHOTO_LIBRARY_AUTH_DENIED' });

    await expect(photoLibrary.savePhoto('file:///frame.png')).rejects.toThrow(
      PhotoAccessDeniedError,
    );
  });

  test('reports denied access on Android 9', async () => {
    emulateAndroid(28);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');

    await expect(photoLibrary.savePhoto('file:///frame.png')).rejects.toThrow(
      PhotoAccessDeniedError,
    );
  });
});

describe('fileStorage', () => {
  test('copies into a directory that exists', async () => {
    FileSystem.mkdir.mockRejectedValueOnce({ code: 'EEXIST' });

    await fileStorage.copyFile('file:///photo.jpg', 'stories/photo');

    expect(FileSystem.mv).toHaveBeenCalledWith(
      '/documents/stories/photo.partial',
      '/documents/stories/photo',
    );
  });

  test('does not store an error response as the file', async () => {
    FileSystem.mv.mockClear();
    FileSystem.fetch.mockResolvedValue({ ok: false, status: 404 });

    await expect(fileStorage.downloadFile({ url: '/media' }, 'stories/photo')).rejects.toThrow(
      '404',
    );
    expect(FileSystem.mv).not.toHaveBeenCalled();
  });
});

describe('storySharing', () => {
  test('is not configured without an app ID', () => {
    expect(createStoryServices({ facebookAppId: '' }).storySharing.isConfigured).toBe(false);
  });

  test('detects a missing app on iOS', async () => {
    jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(false);

    expect(await storySharing.isAppInstalled()).toBe(false);
  });

  test('detects a missing app on Android', async () => {
    emulateAndroid(35);
    Share.isPackageInstalled.mockResolvedValue({ isInstalled: false });

    expect(await storySharing.isAppInstalled()).toBe(false);
  });

  test('shares the frame as a data URI with the app ID', async () => {
    FileSystem.readFile.mockResolvedValue('UE5H');

    await storySharing.shareFrame('file:///frame.png');

    expect(Share.shareSingle).toHaveBeenCalledWith({
      social: 'instagramstories',
      appId: '1234',
      backgroundImage: 'data:image/png;base64,UE5H',
      useInternalStorage: true,
    });
  });
});
