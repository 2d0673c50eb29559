import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import App from '../src/App';
import { createId, createSeed } from '../src/services/deviceRandom';
import { createPreviewCamera } from './previewCamera';
import { previewFiles } from './previewFiles';
import { createPreviewSolver } from './previewSolver';
import { previewStorage } from './previewStorage';
import { addSampleTimes } from './sampleTimes';

const searchParams = new URLSearchParams(window.location.search);

const services = {
  storage: previewStorage,
  solver: createPreviewSolver({ createSeed }),
  haptics: { playTick() {} },
  camera: createPreviewCamera({
    isSimulationRequested: searchParams.get('camera') === 'simulated',
  }),
  files: previewFiles,
  createId,
  createSeed,
};

async function startPreview() {
  if (searchParams.get('sample') === 'times') await addSampleTimes(services);
  registerRootComponent(() => <App services={services} />);
}

startPreview();
