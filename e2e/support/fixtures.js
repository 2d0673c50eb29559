import { once } from 'node:events';
import http from 'node:http';
import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import serveFiles from 'serve-handler';
import { emulateFontScale } from './fontScale';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** Runs in the page, so that a dependency on an API that Hermes lacks fails here too. */
function deleteApisAbsentFromHermes() {
  delete globalThis.FinalizationRegistry;
  delete globalThis.SharedArrayBuffer;
  delete globalThis.Atomics;
  delete globalThis.WebAssembly;
  delete Array.prototype.toSorted;
  delete Array.fromAsync;
  delete Object.groupBy;
  delete Map.groupBy;
  delete Uint8Array.fromBase64;
  delete ArrayBuffer.prototype.transfer;
}

/** Runs in the page, because a test taps a new screen sooner than a person does. */
function hideDoubleTapCovers() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('[data-testid="double-tap-cover"] { display: none !important; }');
  document.adoptedStyleSheets.push(styleSheet);
}

export const test = baseTest.extend({
  previewUrl: [
    async ({}, use) => {
      const server = http.createServer((request, response) =>
        serveFiles(request, response, { public: path.join(PROJECT_DIRECTORY, 'dev/dist') }),
      );
      await once(server.listen(0, '127.0.0.1'), 'listening');
      await use(`http://127.0.0.1:${server.address().port}`);
      server.close();
    },
    { scope: 'worker' },
  ],

  /** The system font size to emulate, or null for the browser's own text layout. */
  fontScale: [null, { option: true }],

  /** Whether a new screen or confirmation ignores its first taps, as it does for users. */
  hasDoubleTapCovers: [false, { option: true }],

  baseURL: ({ previewUrl }, use) => use(previewUrl),

  /** The URLs of requests for anything but the app's own files. Each is blocked. */
  outsideRequests: async ({ context, previewUrl }, use) => {
    const urls = [];
    await context.route(
      (url) => url.origin !== previewUrl,
      (route) => {
        urls.push(route.request().url());
        return route.abort();
      },
    );
    await use(urls);
  },

  /** Every test fails on an uncaught error or an outside request. */
  page: async ({ page, outsideRequests, fontScale, hasDoubleTapCovers }, use) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await page.addInitScript(deleteApisAbsentFromHermes);
    if (!hasDoubleTapCovers) await page.addInitScript(hideDoubleTapCovers);
    if (fontScale) await emulateFontScale(page, fontScale);
    await use(page);
    expect(pageErrors).toEqual([]);
    expect(outsideRequests).toEqual([]);
  },

  captureScreen: ({ page }, use, { project }) =>
    use((name) =>
      page.screenshot({
        path: path.join(PROJECT_DIRECTORY, 'screenshots', project.name, `${name}.png`),
      }),
    ),
});

export { expect };
