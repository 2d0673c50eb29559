import { renderHook } from '@testing-library/react-native';
import { useProgressAnimation } from '../useProgressAnimation';

it('ignores late positions of an interrupted animation', () => {
  const animation = renderHook(useProgressAnimation).result.current;
  const onProgress = jest.fn();
  animation.start(100, onProgress);
  animation.start(100, onProgress);

  // The first animation runs from position 2 to 3, and the second from 4 to 5.
  [2.5, 3, 4.25, 5].forEach(animation.reportPosition);

  expect(onProgress.mock.calls).toEqual([[0.25], [1]]);
});
