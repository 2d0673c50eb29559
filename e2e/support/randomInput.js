import { expect } from '@playwright/test';
import { createRandom } from '../../src/puzzles/random';
import { restartApp } from './app';
import { getFixturePath } from './backup';

const CONTROL_SELECTOR = ['button', 'radio', 'checkbox', 'switch', 'slider']
  .map((role) => `[role="${role}"]`)
  .concat('input', '[data-testid^="sticker-"]')
  .join(', ');
const TYPED_TEXTS = ['12.34', '1:02.50', '', '-1', '99:99:99', 'café 🧊', 'OLL 2'];
const DOUBLE_TAP_PROBABILITY = 0.2;
const RESTART_PROBABILITY = 0.01;

/** Runs in the page: lists the enabled controls of the topmost dialog, or else of the screen. */
function listControls(selector) {
  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document;
  globalThis.listedControls = [...root.querySelectorAll(selector)].filter(
    (element) => element.checkVisibility() && element.ariaDisabled !== 'true',
  );
  return globalThis.listedControls.map((element) => ({
    label: element.ariaLabel ?? element.textContent,
    isTextInput: element.type === 'text',
  }));
}

/** Runs in the page: scrolls to a control of the latest `listControls` and returns its centre. */
function revealControl(index) {
  const element = globalThis.listedControls[index];
  element.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  const { x, y, width, height } = element.getBoundingClientRect();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Performs `stepCount` seeded taps, double taps and restarts, and fails if a screen throws. Controls
 * whose label matches `excludedLabels` are never chosen. Resolves to the labels that it tapped.
 */
export async function tapRandomly(page, { seed, stepCount, excludedLabels }) {
  const random = createRandom(seed);
  const chooseItem = (items) => items[Math.floor(random() * items.length)];
  const tappedLabels = [];
  page.on('filechooser', (chooser) => chooser.setFiles(getFixturePath('csTimer.csv')));

  for (let step = 0; step < stepCount; step++) {
    if (random() < RESTART_PROBABILITY) await restartApp(page);
    const controls = (await page.evaluate(listControls, CONTROL_SELECTOR))
      .map((control, index) => ({ ...control, index }))
      .filter(({ label }) => !excludedLabels?.test(label));
    const history = `seed ${seed}, after ${tappedLabels.slice(-10).join(' > ')}`;
    expect(controls, history).not.toHaveLength(0);
    expect(await page.getByText('Something went wrong').count(), history).toBe(0);

    // Choosing the first word first keeps a long list, such as of moves, from taking every tap.
    const getFirstWord = ({ label }) => label.match(/\p{L}+/u)?.[0];
    const word = chooseItem([...new Set(controls.map(getFirstWord))]);
    const control = chooseItem(controls.filter((item) => getFirstWord(item) === word));
    const { x, y } = await page.evaluate(revealControl, control.index);
    tappedLabels.push(control.label);
    await page.touchscreen.tap(x, y);
    if (control.isTextInput) await page.keyboard.insertText(chooseItem(TYPED_TEXTS));
    else if (random() < DOUBLE_TAP_PROBABILITY) await page.touchscreen.tap(x, y);
  }
  return tappedLabels;
}
