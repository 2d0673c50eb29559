function isValidPlayback(playback) {
  return Array.isArray(playback?.solution?.moves) && Number.isInteger(playback.moveIndex);
}

/** `{ solution, moveIndex }` of the unfinished solution, or null. */
export const playbackDocument = {
  key: 'playback',
  migrations: [],

  parse(data, reportInvalid) {
    if (isValidPlayback(data)) return data;
    if (data !== undefined && data !== null) reportInvalid();
    return null;
  },

  createActions: (updateValue) => ({
    savePlayback: (solution, moveIndex) => updateValue(() => ({ solution, moveIndex })),
    clearPlayback: () => updateValue(() => null),
  }),
};
