import { openApp, openTile, tapButton } from './app';

/** Opens the scan from the puzzle picker. */
export async function openScan(page, { url = '/?camera=simulated', documents } = {}) {
  await openApp(page, { url, documents });
  await openTile(page, 'Solve');
  await tapButton(page, /^Scan/);
}

/** Photographs and confirms the next `faceCount` faces of the simulated cube. */
export async function scanFaces(page, faceCount) {
  for (let index = 0; index < faceCount; index++) {
    await tapButton(page, 'Take photo');
    await tapButton(page, 'Looks right');
  }
}
