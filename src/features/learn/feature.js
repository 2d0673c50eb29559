import LearnScreen from './LearnScreen';
import LearnTile from './LearnTile';
import LessonScreen from './LessonScreen';
import PatternsScreen from './PatternsScreen';

export const learnFeature = {
  Tile: LearnTile,
  screens: {
    Learn: { component: LearnScreen },
    Lesson: { component: LessonScreen, options: { gestureEnabled: false } },
    Patterns: { component: PatternsScreen },
  },
};
