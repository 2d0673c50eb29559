import InputScreen from './InputScreen';
import MethodChoiceScreen from './MethodChoiceScreen';
import PuzzlePickerScreen from './PuzzlePickerScreen';
import SolveAnalysisScreen from './SolveAnalysisScreen';
import SolveTile from './SolveTile';

export const solveFeature = {
  Tile: SolveTile,
  screens: {
    PuzzlePicker: { component: PuzzlePickerScreen },
    Input: { component: InputScreen, options: { gestureEnabled: false } },
    MethodChoice: { component: MethodChoiceScreen },
    SolveAnalysis: { component: SolveAnalysisScreen },
  },
};
