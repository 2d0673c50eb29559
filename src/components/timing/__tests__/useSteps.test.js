import { act, renderHook } from '@testing-library/react-native';
import { useSteps } from '../useSteps';

const STEP_MS = 20;

jest.useFakeTimers();

/** Returns a `createSteps` whose steps take `stepCount` times STEP_MS, and return `result`. */
function defineSteps(result, stepCount) {
  return function* createSteps() {
    for (let index = 0; index < stepCount; index++) {
      jest.setSystemTime(Date.now() + STEP_MS);
      yield index / stepCount;
    }
    return result;
  };
}

const renderSteps = (createSteps) => renderHook(useSteps, { initialProps: createSteps });

it('has the result of short steps in the first render', () => {
  const { result } = renderSteps(defineSteps('short', 1));

  expect(result.current).toEqual({ result: 'short', isPending: false });
});

it('keeps the previous result while long steps run', () => {
  const { result, rerender } = renderSteps(defineSteps('short', 1));

  rerender(defineSteps('long', 10));

  expect(result.current).toEqual({ result: 'short', isPending: true });
});

it('finishes only the latest steps', () => {
  const { result, rerender } = renderSteps(defineSteps('replaced', 20));

  rerender(defineSteps('latest', 10));
  act(() => jest.advanceTimersByTime(1000));

  expect(result.current).toEqual({ result: 'latest', isPending: false });
});
