import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './src/App';
import { createDeviceCamera } from './src/services/deviceCamera';
import { deviceFiles } from './src/services/deviceFiles';
import { deviceHaptics } from './src/services/deviceHaptics';
import { createId, createSeed } from './src/services/deviceRandom';
import { createDeviceSolver } from './src/services/deviceSolver';

preventAutoHideAsync();

const services = {
  storage: AsyncStorage,
  solver: createDeviceSolver({ createSeed }),
  haptics: deviceHaptics,
  camera: createDeviceCamera(),
  files: deviceFiles,
  createId,
  createSeed,
};

registerRootComponent(() => <App services={services} />);
