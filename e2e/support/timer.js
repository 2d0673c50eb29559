import { expect } from '@playwright/test';
import { createEntries, SESSION } from '../../src/times/__tests__/support/entries';
import { openApp, openTile, tapButton } from './app';

// An empty spot on the Timer at every screen size.
const BLANK_POINT = { x: 12, y: 300 };

/** Returns the stored documents of one 3×3 session. `results` is that of `createEntries`. */
export function createHistoryDocuments(results) {
  return { sessions: [SESSION], times: createEntries(results) };
}

export function getScramble(page) {
  return page.getByTestId('scramble');
}

export function getDigits(page) {
  return page.getByRole('timer');
}

/** Locates the figure or control labelled "label: value", such as "ao5: 12.00". */
export function getFigure(page, label, value) {
  return page.getByLabel(`${label}: ${value}`, { exact: true }).filter({ visible: true }).first();
}

/** Opens the Timer and waits for its scramble. `options` are those of `openApp`. */
export async function openTimer(page, options) {
  await openApp(page, options);
  await openTile(page, 'Timer');
  await expect(getScramble(page)).toBeVisible({ timeout: 60000 });
}

export async function enterTime(page, text) {
  await tapButton(page, 'Enter a time');
  await page.getByRole('textbox', { name: 'Time' }).fill(text);
  await tapButton(page, 'Save');
}

/**
 * Returns real touch input for `page`. Each call takes the touch's time in epoch milliseconds, which
 * the browser reports to the app as the event's timestamp.
 */
export async function createTouchInput(page) {
  const session = await page.context().newCDPSession(page);

  function sendTouch(type, points, timeMs = Date.now()) {
    const touchPoints = points.map((point, id) => ({ id, ...point }));
    return session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: timeMs / 1000,
    });
  }

  const input = {
    press: (points = [BLANK_POINT], timeMs) => sendTouch('touchStart', points, timeMs),
    move: (points) => sendTouch('touchMove', points),
    release: (timeMs) => sendTouch('touchEnd', [], timeMs),

    async holdUntilReady() {
      await input.press();
      await expect(page.getByText('Let go to start')).toBeVisible();
    },

    /** Resolves to the time at which the solve started. */
    async startSolve() {
      await input.holdUntilReady();
      const startMs = Date.now();
      await input.release(startMs);
      return startMs;
    },

    /** Times a solve of `ms` without waiting for it, and stops it with a tap on `point`. */
    async timeSolve(ms, point = BLANK_POINT) {
      // The browser coarsens timestamps, so the extra 5 ms keep the result within one hundredth.
      const stopMs = (await input.startSolve()) + ms + 5;
      await input.press([point], stopMs);
      await input.release(stopMs);
    },
  };
  return input;
}
