import { render } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { encode } from 'jpeg-js';
import { createRef } from 'react';
import { createDeviceCamera } from '../deviceCamera';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const GRID_URI = 'file:///cache/ImageManipulator/grid.jpg';
const GRAY_LEVEL = 128;

let fileUris;
let nativeObjects;
let cropRectangles;
let saveError;

/** Like a native shared object, it throws when it is used after `release`. */
function createNativeObject(members) {
  const object = new Proxy(
    { ...members, release: () => nativeObjects.delete(object) },
    {
      get(target, key) {
        if (key in members && !nativeObjects.has(object)) throw new Error(`${key} after release`);
        return target[key];
      },
    },
  );
  nativeObjects.add(object);
  return object;
}

function createImage({ width, height }) {
  return createNativeObject({
    width,
    height,
    async saveAsync({ base64 }) {
      if (saveError) throw saveError;
      fileUris.add(GRID_URI);
      const jpeg = encode(
        { width, height, data: Buffer.alloc(4 * width * height, GRAY_LEVEL) },
        95,
      );
      return { uri: GRID_URI, base64: base64 ? jpeg.data.toString('base64') : null };
    },
  });
}

function createContext(source) {
  let size = source.uprightSize ?? source;
  const context = createNativeObject({
    crop(rectangle) {
      cropRectangles.push(rectangle);
      return context;
    },
    resize(nextSize) {
      size = nextSize;
      return context;
    },
    renderAsync: async () => createImage(size),
  });
  return context;
}

/** Like expo-camera, it writes the photo to a file unless `pictureRef` is set. */
const view = {
  async takePictureAsync({ pictureRef }) {
    if (!pictureRef) fileUris.add('file:///cache/Camera/photo.jpg');
    // The size of the bitmap ignores its orientation, which the manipulator applies.
    const uprightSize = { width: 3000, height: 4000 };
    return createNativeObject({ width: 4000, height: 3000, uprightSize });
  },
};

beforeEach(() => {
  fileUris = new Set();
  nativeObjects = new Set();
  cropRectangles = [];
  saveError = null;
  File.mockImplementation((uri) => ({ delete: () => fileUris.delete(uri) }));
  ImageManipulator.manipulate.mockImplementation(createContext);
});

it('crops the centered square of the upright photo', async () => {
  await createDeviceCamera().capturePixels(view, 0.5);

  expect(cropRectangles).toEqual([{ originX: 750, originY: 1250, width: 1500, height: 1500 }]);
});

it('decodes the resized photo to RGBA pixels', async () => {
  const { width, height, data } = await createDeviceCamera().capturePixels(view, 0.5);

  expect([width, height]).toEqual([72, 72]);
  expect([...data.slice(0, 4)]).toEqual([GRAY_LEVEL, GRAY_LEVEL, GRAY_LEVEL, 255]);
});

it('leaves no file and no native bitmap', async () => {
  await createDeviceCamera().capturePixels(view, 0.5);

  expect([fileUris.size, nativeObjects.size]).toEqual([0, 0]);
});

it('leaves no file and no native bitmap when saving fails', async () => {
  saveError = new Error('ENOSPC');

  await expect(createDeviceCamera().capturePixels(view, 0.5)).rejects.toThrow('ENOSPC');

  expect([fileUris.size, nativeObjects.size]).toEqual([0, 0]);
});

it("gives expo-camera's view a ref that takes pictures", () => {
  const { View } = createDeviceCamera();
  const ref = createRef();

  render(<View ref={ref} />);

  expect(ref.current.takePictureAsync).toEqual(expect.any(Function));
});

it.each([
  ['hasPermission', 'getCameraPermissionsAsync'],
  ['requestPermission', 'requestCameraPermissionsAsync'],
])('%s is false after a denial that can be asked again', async (method, libraryMethod) => {
  const response = { status: 'denied', granted: false, canAskAgain: true, expires: 'never' };
  jest.spyOn(Camera, libraryMethod).mockResolvedValue(response);

  expect(await createDeviceCamera()[method]()).toBe(false);
});
