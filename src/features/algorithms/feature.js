import AlgorithmsScreen from './AlgorithmsScreen';
import TrainerCasesScreen from './TrainerCasesScreen';
import TrainerScreen from './TrainerScreen';

export const algorithmsFeature = {
  screens: {
    Algorithms: { component: AlgorithmsScreen },
    Trainer: { component: TrainerScreen, options: { gestureEnabled: false } },
    TrainerCases: { component: TrainerCasesScreen },
  },
};
