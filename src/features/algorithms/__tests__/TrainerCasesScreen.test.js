import { waitFor } from '@testing-library/react-native';
import { readStoredData } from '../../../__tests__/support/memoryStorage';
import { pressButton } from '../../../__tests__/support/pressing';
import { renderApp } from '../../../__tests__/support/renderApp';

function renderSelection(caseIds) {
  const documents = { trainer: { caseIds }, algMarks: { 'PLL-T': 'learning', OLL5: 'learning' } };
  return renderApp({ route: 'TrainerCases', documents });
}

function waitForSelection(storage, expectedIds) {
  return waitFor(() => expect(readStoredData(storage, 'trainer').caseIds).toEqual(expectedIds));
}

it('deselects a single case', async () => {
  const { storage } = await renderSelection(['PLL-Aa', 'PLL-E']);

  await pressButton(/^PLL Aa,/);

  await waitForSelection(storage, ['PLL-E']);
});

it('completes a partly selected group', async () => {
  const { storage } = await renderSelection(['PLL-Ab']);

  await pressButton('Corners only');

  await waitForSelection(storage, ['PLL-Aa', 'PLL-Ab', 'PLL-E']);
});

it('selects by mark within the visible set', async () => {
  const { storage } = await renderSelection(['OLL1', 'PLL-H']);

  await pressButton('Learning');

  await waitForSelection(storage, ['PLL-H', 'OLL5']);
});
