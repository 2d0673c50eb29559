import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSafeHeight } from '../useSafeHeight';

it('subtracts the top and bottom insets from the window height', () => {
  useSafeAreaInsets.mockReturnValue({ top: 47, bottom: 34, left: 0, right: 0 });

  const { result } = renderHook(useSafeHeight);

  expect(result.current).toBe(Dimensions.get('window').height - 81);
});
