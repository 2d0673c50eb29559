import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createTestServices } from '../../__tests__/support/testServices';
import { createAppStore } from '../../store/createAppStore';
import { StoreContext } from '../../store/useAppStore';
import ErrorBoundary from '../ErrorBoundary';

it('recovers from a render error on request', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Child = jest.fn(() => {
    throw new Error('render failed');
  });
  render(
    <StoreContext value={createAppStore(createTestServices())}>
      <ErrorBoundary>
        <Child />
      </ErrorBoundary>
    </StoreContext>,
  );
  Child.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByText('Back to Home'));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
