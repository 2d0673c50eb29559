import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import App from '../src/App';
import { createId, createSeed } from '../src/services/deviceRandom';
import { createPreviewSolver } from './previewSolver';
import { previewStorage } from './previewStorage';
import { addSampleTimes } from './sampleTimes';

const services = {
  storage: previewStorage,
  solver: createPreviewSolver({ createSeed }),
  haptics: { playTick() {} },
  createId,
  createSeed,
};

async function startPreview() {
  const sample = new URLSearchParams(window.location.search).get('sample');
  if (sample === 'times') await addSampleTimes(services);
  registerRootComponent(() => <App services={services} />);
}

startPreview();
