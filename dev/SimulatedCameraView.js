import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import AppText from '../src/components/AppText';
import Touchable from '../src/components/Touchable';
import { GRID_FRACTION } from '../src/features/scan/faceGrid';
import { getScanSteps } from '../src/features/scan/scanSteps';
import { createRandom } from '../src/puzzles/random';
import { drawCubePhoto, LIGHTS } from './cubePhotos';
import { getSimulatedStickers } from './simulatedCube';

const PHOTO_SIZE = 360;
const STEP_COUNT = 6;
const SCENES = [
  { name: 'Warm light', light: LIGHTS.warm },
  { name: 'Dark', light: LIGHTS.dark },
  { name: 'Glare', light: LIGHTS.glare },
  { name: 'No cube', light: LIGHTS.warm, isEmpty: true },
];

/** Returns the data URL of a JPEG of the face that the guide asks for at `step`. */
function createPhotoUri(step, { light, isEmpty }, isTorchOn) {
  const stickers = getSimulatedStickers();
  const codes = getScanSteps()[step].stickerIndices.map((index) => stickers[index]);
  const { data } = drawCubePhoto(isEmpty ? null : codes, {
    light: isTorchOn ? LIGHTS.cool : light,
    size: PHOTO_SIZE,
    random: createRandom(step),
    gridFraction: GRID_FRACTION,
  });
  const canvas = document.createElement('canvas');
  canvas.width = PHOTO_SIZE;
  canvas.height = PHOTO_SIZE;
  canvas.getContext('2d').putImageData(new ImageData(data, PHOTO_SIZE), 0, 0);
  return canvas.toDataURL('image/jpeg', 0.8);
}

/**
 * Stands in for expo-camera's CameraView. It shows a scrambled cube, which turns to the next face
 * after each photo in warm light; its buttons turn the cube and change the scene.
 */
export default function SimulatedCameraView({ ref, enableTorch, style, onCameraReady }) {
  const [step, setStep] = useState(0);
  const [sceneIndex, setSceneIndex] = useState(0);
  const scene = SCENES[sceneIndex];
  const uri = useMemo(() => createPhotoUri(step, scene, enableTorch), [step, scene, enableTorch]);
  const turnCube = (offset) => setStep((current) => (current + offset + STEP_COUNT) % STEP_COUNT);

  useEffect(() => onCameraReady(), [onCameraReady]);

  // The handle keeps its identity, as a native view's does.
  const latestPhoto = useRef(null);
  useEffect(() => {
    latestPhoto.current = { uri, turnsCube: sceneIndex === 0 };
  });
  useImperativeHandle(
    ref,
    () => ({
      async takePictureAsync() {
        if (latestPhoto.current.turnsCube) setStep((current) => (current + 1) % STEP_COUNT);
        return { uri: latestPhoto.current.uri };
      },
    }),
    [],
  );

  const controls = [
    { label: 'Simulate previous face', text: '‹', onPress: () => turnCube(-1) },
    {
      label: 'Simulate another scene',
      text: `Simulated · ${scene.name}`,
      onPress: () => setSceneIndex((sceneIndex + 1) % SCENES.length),
    },
    { label: 'Simulate next face', text: '›', onPress: () => turnCube(1) },
  ];
  return (
    <View style={[style, styles.view]}>
      <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      <View style={styles.controls}>
        {controls.map(({ label, text, onPress }) => (
          <Touchable key={label} aria-label={label} style={styles.control} onPress={onPress}>
            <AppText variant="caption" allowFontScaling={false} numberOfLines={1}>
              {text}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { justifyContent: 'flex-end' },
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    backgroundColor: 'rgba(0, 0, 0, 0.55)',
  },
  control: { paddingHorizontal: 8, paddingVertical: 4 },
});
