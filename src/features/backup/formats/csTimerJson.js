import { isPlainObject } from '../../../store/storedFormat';
import { PLUS_TWO_MS } from '../../../times/results';
import { forEachBatch, scaleProgress } from '../../../times/steps';
import { createFieldError, ImportError, RowError } from '../importErrors';
import { parseJsonPart } from './jsonText';
import { findPuzzleId, getScrambleType } from './puzzleCodes';
import { createSolveCollector, READING_PROGRESS, UNKNOWN_DATE } from './solveCollector';

/**
 * csTimer's JSON, which CubeTime also writes: `session<N>` is a list of
 * `[[penalty, ms, ...splits], scramble, note, seconds]`, and `properties.sessionData` describes it.
 */

const SESSION_KEY_PATTERN = /^session(\d+)$/;
const CUBETIME_NAME_PREFIX = 'CubeTime Export - ';
const DNF_CODE = -1;
const PENALTY_CODES = { none: 0, plus2: PLUS_TWO_MS, dnf: DNF_CODE };
const HTML_CHARACTERS = { amp: '&', lt: '<', gt: '>', nbsp: ' ' };

export function isCsTimerJson(json) {
  return Object.keys(json).some((key) => SESSION_KEY_PATTERN.test(key));
}

/** csTimer stores some values as JSON text inside the JSON. */
function parseNestedJson(value) {
  return typeof value === 'string' ? parseJsonPart(value) : value;
}

// csTimer holds a session's name as HTML, but a comment as plain text.
function escapeHtml(text) {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function unescapeHtml(html) {
  return html.replace(/&(amp|lt|gt|nbsp);/g, (entity, name) => HTML_CHARACTERS[name]);
}

function listSessions(json) {
  const detailsByNumber = parseNestedJson(parseNestedJson(json.properties)?.sessionData);
  const sessions = Object.keys(json).flatMap((key) => {
    const number = SESSION_KEY_PATTERN.exec(key)?.[1];
    if (!number) return [];
    const solves = parseNestedJson(json[key]) ?? [];
    if (!Array.isArray(solves)) throw new ImportError('damaged');
    const details = isPlainObject(detailsByNumber?.[number]) ? detailsByNumber[number] : {};
    const name = unescapeHtml(String(details.name ?? '')).replace(CUBETIME_NAME_PREFIX, '');
    const code = details.puzzleId ?? details.opt?.scrType ?? details.scr ?? details.scrType;
    return {
      key,
      solves,
      name: name.trim() || `Session ${number}`,
      puzzleId: findPuzzleId(code ?? '333'),
      rank: details.rank ?? Number(number),
      isFromCubeTime: details.scrType !== undefined && !details.opt,
    };
  });
  return sessions.sort((a, b) => a.rank - b.rank);
}

function readSolve(solve, sessionKey) {
  if (!Array.isArray(solve?.[0])) throw new RowError('This is not a solve.');
  const penaltyCode = solve[0][0];
  const ms = solve[0][1];
  const seconds = solve[3] ?? null;
  if (typeof ms !== 'number' || ms < 0) throw createFieldError('time', ms);
  if (typeof penaltyCode !== 'number' || (penaltyCode < 0 && penaltyCode !== DNF_CODE)) {
    throw createFieldError('penalty', penaltyCode);
  }
  if (seconds !== null && typeof seconds !== 'number') throw createFieldError('date', seconds);
  const isPlusTwo = penaltyCode > 0;
  return {
    sessionKey,
    // A +4 becomes a +2 on a time 2 s longer, which keeps the result.
    ms: Math.floor(isPlusTwo ? ms + penaltyCode - PLUS_TWO_MS : ms),
    penalty: isPlusTwo ? 'plus2' : penaltyCode === DNF_CODE ? 'dnf' : 'none',
    scramble: String(solve[1] ?? ''),
    note: String(solve[2] ?? ''),
    dateMs: seconds ? seconds * 1000 : null,
  };
}

/** Steps that return the result of `parseTimerExport` for the parsed `json`. */
export function* readCsTimerJson(json) {
  const sessions = listSessions(json);
  const collector = createSolveCollector();
  const solveCount = sessions.reduce((sum, { solves }) => sum + solves.length, 0);
  let progress = 0;
  for (const session of sessions) {
    const getSession = () => session;
    const steps = forEachBatch(session.solves, (batch, startIndex) =>
      batch.forEach((solve, index) => {
        try {
          collector.addSolve(readSolve(solve, session.key), getSession);
        } catch (error) {
          collector.skipRow(`${session.name}, solve ${startIndex + index + 1}`, error);
        }
      }),
    );
    const startProgress = progress;
    progress += (READING_PROGRESS * session.solves.length) / solveCount;
    yield* scaleProgress(steps, startProgress, progress);
  }
  return yield* collector.createResult(
    sessions.some(({ isFromCubeTime }) => isFromCubeTime)
      ? { formatName: 'CubeTime JSON', warnings: ['This format has no multiphase splits.'] }
      : {
          formatName: 'csTimer export',
          warnings: ['Split times, recorded moves and csTimer’s settings are not imported.'],
        },
  );
}

function formatSolve({ penalty, ms, scramble, note, createdAt }) {
  const seconds = createdAt === UNKNOWN_DATE ? null : Math.floor(Date.parse(createdAt) / 1000);
  return JSON.stringify([[PENALTY_CODES[penalty], ms], scramble, note ?? '', seconds]);
}

/** Steps that pass the timer solves of the store's state to `write`, in parts. */
export function* writeCsTimerJson({ sessions, times }, write) {
  const solvesBySessionId = new Map(sessions.map(({ id }) => [id, []]));
  const groupEntry = (entry) => solvesBySessionId.get(entry.sessionId)?.push(entry);
  yield* scaleProgress(
    forEachBatch(times, (batch) => batch.forEach(groupEntry)),
    0,
    0,
  );

  const sessionData = {};
  let writtenCount = 0;
  // csTimer recognises the file by `{"session1"` at its very start.
  write('{');
  for (const [index, { id, name, puzzleId }] of sessions.entries()) {
    const rank = index + 1;
    const solves = solvesBySessionId.get(id);
    const opt = { scrType: getScrambleType(puzzleId) };
    sessionData[rank] = { name: escapeHtml(name), opt, rank, puzzleId };
    write(`"session${rank}":[`);
    const steps = forEachBatch(solves, (batch, startIndex) =>
      write(`${startIndex > 0 ? ',' : ''}${batch.map(formatSolve).join(',')}`),
    );
    const startProgress = writtenCount / times.length;
    writtenCount += solves.length;
    yield* scaleProgress(steps, startProgress, writtenCount / times.length);
    write('],');
  }
  const properties = { sessionData: JSON.stringify(sessionData), sessionN: sessions.length };
  write(`"properties":${JSON.stringify(properties)}}`);
}
