import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../__tests__/support/renderApp';
import { createManualSolver } from '../../../../__tests__/support/testSolver';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 300, height: 300 } } };

/** Renders Input with a stored `draft` and a measured editor, and resolves to the app's services. */
export async function renderInput(puzzleId, { draft, settings } = {}) {
  const services = await renderApp({
    route: 'Input',
    params: { puzzleId },
    documents: { entry: { drafts: draft ? { [puzzleId]: draft } : {} }, settings },
    services: { solver: createManualSolver() },
  });
  for (const editor of screen.queryAllByTestId(/^(face-editor|square-area)$/)) {
    await act(async () => fireEvent(editor, 'layout', LAYOUT_EVENT));
  }
  return services;
}
