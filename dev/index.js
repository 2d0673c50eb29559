import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import App from '../src/App';
import { createId, createSeed } from '../src/services/deviceRandom';
import { createPreviewSolver } from './previewSolver';
import { previewStorage } from './previewStorage';

const services = {
  storage: previewStorage,
  solver: createPreviewSolver({ createSeed }),
  haptics: { playTick() {} },
  createId,
  createSeed,
};

registerRootComponent(() => <App services={services} />);
