import { formatCaseTitle, listCases } from '../../puzzles/lastLayerCases';

export const SETS = ['OLL', 'PLL'];

export const FILTERS = [
  { id: 'all', label: 'All', matchesCase: () => true },
  { id: 'twoLook', label: '2-look', matchesCase: ({ isTwoLook }) => isTwoLook },
  { id: 'learning', label: 'Learning', matchesCase: (_, mark) => mark === 'learning' },
  { id: 'learned', label: 'Learned', matchesCase: (_, mark) => mark === 'learned' },
];

const MIN_SUBSTRING_LENGTH = 3;

export function filterCases(cases, filterId, algMarks) {
  const { matchesCase } = FILTERS.find(({ id }) => id === filterId);
  return cases.filter((item) => matchesCase(item, algMarks[item.id]));
}

function splitWords(text) {
  return text.toLowerCase().match(/[a-z]+|\d+/g) ?? [];
}

function matchesTerm(word, term) {
  if (/\d/.test(term)) return word === term;
  return term.length < MIN_SUBSTRING_LENGTH ? word.startsWith(term) : word.includes(term);
}

/** Returns the cases of both sets whose title, name or group matches every word of `query`. */
export function searchCases(query) {
  const terms = splitWords(query);
  return listCases().filter((item) => {
    const words = splitWords(`${formatCaseTitle(item)} ${item.name} ${item.group}`);
    return terms.every((term) => words.some((word) => matchesTerm(word, term)));
  });
}

/** Returns `[{ name, cases }]` in order of each group's first case. */
export function groupCases(cases) {
  const names = [...new Set(cases.map(({ group }) => group))];
  return names.map((name) => ({ name, cases: cases.filter(({ group }) => group === name) }));
}

export function listCaseIds(cases) {
  return cases.map(({ id }) => id);
}

/** Returns the cases that `caseIds` names. Unknown ids, which a backup can hold, are ignored. */
export function findCases(caseIds) {
  return listCases().filter(({ id }) => caseIds.includes(id));
}
