import { expect } from '@playwright/test';

/** Runs in the page: writes `items` to the preview's storage and returns all of its content. */
async function accessStorage(items) {
  function waitForResult(request) {
    return new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  }
  const openRequest = indexedDB.open('quarterturn');
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore('storage');
  const database = await waitForResult(openRequest);
  const transaction = database.transaction('storage', 'readwrite');
  const store = transaction.objectStore('storage');
  for (const [key, text] of Object.entries(items)) store.put(text, key);
  const requests = [store.getAllKeys(), store.getAll()];
  await new Promise((resolve) => transaction.addEventListener('complete', resolve));
  database.close();
  const [keys, texts] = requests.map((request) => request.result);
  return Object.fromEntries(keys.map((key, index) => [key, texts[index]]));
}

/** Resolves to the stored text by key. */
export function readStorage(page) {
  return page.evaluate(accessStorage, {});
}

/** Opens Home at `url`. `documents` is data by storage key; a string is stored as raw text. */
export async function openApp(page, { documents = {}, url = '/' } = {}) {
  const items = Object.entries(documents).map(([key, data]) => [
    key,
    typeof data === 'string' ? data : JSON.stringify({ version: 1, data }),
  ]);
  if (items.length > 0) {
    await page.goto('/metadata.json');
    await page.evaluate(accessStorage, Object.fromEntries(items));
  }
  await page.goto(url);
  await expect(page.getByRole('heading', { name: 'Quarterturn' })).toBeVisible();
}

/** Reloads the app once the writes already requested have finished. */
export async function restartApp(page) {
  await readStorage(page);
  await openApp(page, { url: page.url() });
}

/** Taps the button named `name`: the whole name for a string, or a regular expression. */
export function tapButton(page, name) {
  return page.getByRole('button', { name, exact: true }).tap();
}

/** Taps the Home tile titled `title`. */
export function openTile(page, title) {
  return tapButton(page, new RegExp(`^${title}\\b`));
}

/** Goes from Home to the Input screen of the puzzle named `puzzleName`, such as "3×3". */
export async function openInput(page, puzzleName) {
  await openTile(page, 'Solve');
  await tapButton(page, puzzleName);
}
