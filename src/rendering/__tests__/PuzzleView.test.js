import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GLView } from 'expo-gl';
import { Profiler } from 'react';
import { AppState } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createTestServices } from '../../__tests__/support/testServices';
import { getPuzzle } from '../../puzzles/catalog';
import { createAppStore } from '../../store/createAppStore';
import { StoreContext } from '../../store/useAppStore';
import { createFrameStore } from '../frameStore';
import PuzzleCanvas from '../PuzzleCanvas';
import PuzzleView from '../PuzzleView';
import { createSceneRenderer } from '../sceneRenderer';
import { createViewController } from '../viewController';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('../sceneRenderer', () => ({ createSceneRenderer: jest.fn() }));

const cube = getPuzzle('333');

function setLayout(width, height) {
  fireEvent(screen.getByLabelText('Cube'), 'layout', {
    nativeEvent: { layout: { width, height } },
  });
}

function setAppState(appState) {
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState));
}

/** Renders a view that has drawn its first frame. */
function renderView() {
  const renderer = { render: jest.fn(), dispose: jest.fn() };
  createSceneRenderer.mockReturnValue(renderer);
  const frameStore = createFrameStore({ state: cube.createSolvedState() });
  const viewController = createViewController(cube);
  const store = createAppStore(createTestServices());
  const onRender = jest.fn();
  const createElement = () => (
    <StoreContext value={store}>
      <Profiler id="view" onRender={onRender}>
        <PuzzleView
          rotatable
          puzzle={cube}
          frameStore={frameStore}
          viewController={viewController}
          accessibilityLabel="Cube"
        />
      </Profiler>
    </StoreContext>
  );
  render(createElement());
  setLayout(300, 400);
  const glView = screen.UNSAFE_getByType(PuzzleCanvas).findByType(GLView);
  glView.props.onContextCreate({ getParameter: () => 'WebGL 2.0' });
  jest.runAllTimers();
  renderer.render.mockClear();
  onRender.mockClear();

  function showTurn() {
    act(() => frameStore.setState({ move: 'R', fraction: 0.5 }));
    jest.runAllTimers();
  }
  return {
    renderer,
    viewController,
    onRender,
    showTurn,
    rerender: () => screen.rerender(createElement()),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  useIsFocused.mockReturnValue(true);
  AppState.currentState = 'active';
});

afterEach(() => jest.useRealTimers());

it('draws a new frame without a React render', () => {
  const { renderer, onRender, showTurn } = renderView();

  showTurn();

  expect(renderer.render).toHaveBeenCalledTimes(1);
  expect(onRender).not.toHaveBeenCalled();
});

it('draws nothing while the screen is covered', () => {
  const { renderer, showTurn, rerender } = renderView();
  useIsFocused.mockReturnValue(false);
  rerender();

  showTurn();

  expect(renderer.render).not.toHaveBeenCalled();
});

it('postpones drawing until the app is active again', () => {
  const { renderer, showTurn } = renderView();
  setAppState('inactive');
  showTurn();
  expect(renderer.render).not.toHaveBeenCalled();

  setAppState('active');
  jest.runAllTimers();

  expect(renderer.render).toHaveBeenCalledTimes(1);
});

it('keeps the GL surface through a small layout change', () => {
  const { renderer } = renderView();

  setLayout(300, 270);

  expect(renderer.dispose).not.toHaveBeenCalled();
});

it('replaces the GL surface after a large layout change', () => {
  const { renderer } = renderView();

  setLayout(600, 600);

  expect(renderer.dispose).toHaveBeenCalled();
});

it('rotates the view on a drag', () => {
  const { viewController } = renderView();
  const startOrientation = viewController.getOrientation();

  fireGestureHandler(getByGestureTestId('rotate-puzzle'), [
    { translationX: 0, translationY: 0 },
    { translationX: 20, translationY: 0 },
    { translationX: 40, translationY: 0 },
  ]);

  expect(viewController.getOrientation()).not.toEqual(startOrientation);
});
