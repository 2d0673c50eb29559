import { tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { openScan, scanFaces } from '../support/scan';

function waitForButton(page, name) {
  return expect(page.getByRole('button', { name, exact: true })).toBeEnabled();
}

test('flow', async ({ page, captureScreen }) => {
  await openScan(page);
  await waitForButton(page, 'Take photo');
  await captureScreen('scan-first');
  await tapButton(page, 'Take photo');
  await waitForButton(page, 'Looks right');
  await captureScreen('scan-review');
  await tapButton(page, /^Top left/);
  await captureScreen('scan-correction');
  await tapButton(page, 'Close');
  await tapButton(page, 'Looks right');
  await scanFaces(page, 1);
  await captureScreen('scan-turn');
  await tapButton(page, 'Type colours instead');
  await captureScreen('scan-type-instead');
  await tapButton(page, 'Carry on scanning');
  await scanFaces(page, 2);
  await tapButton(page, 'Turn torch on');
  await captureScreen('scan-torch');
  await tapButton(page, 'Turn torch off');
  await scanFaces(page, 1);
  await tapButton(page, 'Take photo');
  await waitForButton(page, 'Looks right');
  await page.clock.pauseAt(Date.now() + 60000);
  await tapButton(page, 'Looks right');
  await captureScreen('scan-finishing');
  await page.clock.resume();
  await waitForButton(page, 'Solve');
  await captureScreen('scan-finished');
});

test('retake prompts', async ({ page, captureScreen }) => {
  await openScan(page, { documents: { settings: { showLetters: true } } });
  await scanFaces(page, 1);
  await tapButton(page, 'Simulate previous face');
  await tapButton(page, 'Take photo');
  await waitForButton(page, 'Retake face');
  await captureScreen('scan-duplicate');
  for (const name of ['dark', 'glare', 'no-cube']) {
    await tapButton(page, 'Retake face');
    await tapButton(page, 'Simulate another scene');
    await tapButton(page, 'Take photo');
    await waitForButton(page, 'Retake face');
    await captureScreen(`scan-${name}`);
  }
  await tapButton(page, 'Continue anyway');
  await captureScreen('scan-continued');
});

test('another order, then a restart', async ({ page, captureScreen }) => {
  await openScan(page);
  await scanFaces(page, 1);
  await tapButton(page, 'Simulate next face');
  await tapButton(page, 'Take photo');
  await waitForButton(page, 'Looks right');
  await captureScreen('scan-out-of-order');
  await tapButton(page, 'Looks right');
  await page.reload();
  await waitForButton(page, 'Continue · 3×3 scan');
  await captureScreen('scan-home');
  await tapButton(page, 'Continue · 3×3 scan');
  await waitForButton(page, 'Start again');
  await captureScreen('scan-resume');
});

test('an unsolvable cube', async ({ page, captureScreen }) => {
  await openScan(page);
  await tapButton(page, 'Take photo');
  await tapButton(page, /^Top left/);
  await page.getByRole('radio', { checked: false }).first().click();
  await tapButton(page, 'Looks right');
  await scanFaces(page, 5);
  await waitForButton(page, 'Solve');
  await captureScreen('scan-unsolvable');
  await tapButton(page, 'Scan with camera');
  await waitForButton(page, 'Start again');
  await captureScreen('scan-resume-unsolvable');
});

test('denied', async ({ page, context, captureScreen }) => {
  await context.grantPermissions([]);
  await openScan(page, { url: '/' });
  await waitForButton(page, 'Open settings');
  await captureScreen('scan-denied');
});

test('starting, then unavailable', async ({ page, captureScreen }) => {
  await page.addInitScript(() => {
    const { mediaDevices } = navigator;
    const responses = [Promise.resolve(new MediaStream())];
    mediaDevices.enumerateDevices = async () => [{ kind: 'videoinput', label: 'back' }];
    // The first request grants the permission; the preview's request never settles.
    mediaDevices.getUserMedia = () => responses.pop() ?? new Promise(() => {});
  });
  await openScan(page, { url: '/' });
  await page.getByText('Starting the camera…').waitFor();
  await captureScreen('scan-starting');
  await waitForButton(page, 'Try again');
  await captureScreen('scan-unavailable');
});

test('failed capture', async ({ page, captureScreen }) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.toBlob = (callback) => callback(null);
  });
  await openScan(page);
  await tapButton(page, 'Take photo');
  await waitForButton(page, 'Try again');
  await captureScreen('scan-capture-failed');
});
