import { settingsDocument } from '../documents/settings';

it('replaces only the invalid setting with its default', () => {
  const settings = settingsDocument.parse({ holdMs: 5, theme: 'dark' }, () => {});

  expect(settings).toMatchObject({ holdMs: 500, theme: 'dark' });
});

it('rejects a scheme in which two faces share a colour', () => {
  const cube = { U: 'red', D: 'yellow', F: 'green', B: 'blue', R: 'red', L: 'orange' };

  expect(settingsDocument.parse({ faceColours: { cube } }, () => {}).faceColours).toEqual({});
});
