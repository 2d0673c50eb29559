import InputScreen from './InputScreen';
import MethodChoiceScreen from './MethodChoiceScreen';
import PuzzlePickerScreen from './PuzzlePickerScreen';
import SolveTile from './SolveTile';

export const solveFeature = {
  Tile: SolveTile,
  screens: {
    PuzzlePicker: { component: PuzzlePickerScreen },
    Input: { component: InputScreen, options: { gestureEnabled: false } },
    MethodChoice: { component: MethodChoiceScreen },
  },
};
