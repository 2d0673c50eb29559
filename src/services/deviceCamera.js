import { Camera, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Linking } from 'react-native';
import { decodePhoto, PHOTO_SIZE } from './decodePhoto';

// With `pictureRef` the full photo stays in memory, so a crash cannot leave it on disk.
const PICTURE_OPTIONS = { pictureRef: true, quality: 0.8, shutterSound: false };

/** Calls `readImage` with the image of a manipulator `context`, then frees both native bitmaps. */
async function withRenderedImage(context, readImage) {
  let image;
  try {
    image = await context.renderAsync();
    return await readImage(image);
  } finally {
    image?.release();
    context.release();
  }
}

/** The square preview fills its view, so it shows the largest centered square of the photo. */
function getGridRectangle({ width, height }, gridFraction) {
  const side = Math.floor(Math.min(width, height) * gridFraction);
  const getOrigin = (length) => Math.floor((length - side) / 2);
  return { originX: getOrigin(width), originY: getOrigin(height), width: side, height: side };
}

/** Resolves to `{ uri, base64 }`. The crop uses the size after the photo's orientation is applied. */
function saveGridImage(photo, gridFraction) {
  return withRenderedImage(ImageManipulator.manipulate(photo), (uprightImage) => {
    const context = ImageManipulator.manipulate(uprightImage)
      .crop(getGridRectangle(uprightImage, gridFraction))
      .resize({ width: PHOTO_SIZE, height: PHOTO_SIZE });
    return withRenderedImage(context, (gridImage) =>
      gridImage.saveAsync({ format: SaveFormat.JPEG, compress: 0.95, base64: true }),
    );
  });
}

/** Returns the camera service. `deleteFile(uri)` removes each cropped photo as soon as it has been read. */
export function createDeviceCamera({ deleteFile = (uri) => new File(uri).delete() } = {}) {
  return {
    /** Takes the props of expo-camera's CameraView. Keep it square and give it no `ratio`. */
    View: CameraView,

    hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,

    /** Shows the system prompt if the system still allows one. */
    requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,

    openSettings: () => Linking.openSettings(),

    /**
     * Resolves to the RGBA pixels of the centered square whose side is `gridFraction` of `view`.
     * Call it after `onCameraReady`, and not during another capture.
     */
    async capturePixels(view, gridFraction) {
      const photo = await view.takePictureAsync(PICTURE_OPTIONS);
      try {
        const gridFile = await saveGridImage(photo, gridFraction);
        deleteFile(gridFile.uri);
        return decodePhoto(gridFile.base64);
      } finally {
        photo.release();
      }
    },
  };
}
