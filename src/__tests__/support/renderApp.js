import { render, screen, waitFor } from '@testing-library/react-native';
import App from '../../App';
import { createStorageWith } from './memoryStorage';
import { createTestServices } from './testServices';

/**
 * Renders the whole app with `route` open above Home, and resolves to its services.
 * `documents` is the stored data by key; `services` replaces some of the in-memory services.
 */
export async function renderApp({ route, params, documents = {}, services: overrides } = {}) {
  const services = createTestServices({ storage: createStorageWith(documents), ...overrides });
  const routes = route ? [{ name: 'Home' }, { name: route, params }] : [{ name: 'Home' }];
  render(<App services={services} initialNavigationState={{ routes }} />);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull(), { timeout: 30000 });
  return services;
}
