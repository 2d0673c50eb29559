import { parseTimerExport } from '../parseTimerExport';
import { parseFixture, readFixture } from './support/importing';

const CSTIMER_HEADER = 'No.;Time;Comment;Scramble;Date\n';
const TWISTY_HEADER = 'Puzzle,Category,Time(millis),Date(millis),Scramble,Penalty,Comment\n';
const TABLE_FIXTURES = [
  'csTimer.csv',
  'cubeTime.csv',
  'quarterturn.csv',
  'twistyTimerBackup.txt',
  'twistyTimerExternal.txt',
];

const listResults = ({ times }) => times.map(({ ms, penalty }) => `${ms} ${penalty}`);
const listSessions = ({ sessions }) => sessions.map(({ name, puzzleId }) => [name, puzzleId]);

function parseDates(dateTexts, options) {
  const rows = dateTexts.map((dateText) => `1;10.00;;R;${dateText}\n`).join('');
  return parseTimerExport(CSTIMER_HEADER + rows, '', options).times.map((time) => time.createdAt);
}

it.each([
  ['csTimer.txt', ['4560 none', '11111 none', '12345 plus2', '13000 dnf', '95000 none']],
  ['csTimer.csv', ['12340 plus2', '62500 dnf', '9870 none']],
  ['twistyTimerBackup.txt', ['12345 plus2', '5120 none', '0 dnf', '25000 none']],
  ['twistyTimerExternal.txt', ['62420 none', '12340 dnf', '0 dnf', '3723450 none']],
  ['cubeTime.txt', ['20000 none', '21000 dnf', '22345 plus2']],
  ['cubeTime.csv', ['25500 none', '80129 none', '12345 none']],
  ['quarterturn.csv', ['12345 plus2', '31000 dnf', '48200 none']],
])('reads the times of %s in date order, without their penalties', (name, expectedResults) => {
  expect(listResults(parseFixture(name))).toEqual(expectedResults);
});

describe('sessions', () => {
  it('maps scramble types to puzzles, with 3×3 as the default and null for an unknown type', () => {
    expect(listSessions(parseFixture('csTimer.txt'))).toEqual([
      ['Main', '333'],
      ['3', '222'],
      ['FTO', null],
    ]);
  });

  it('removes the prefix of a CubeTime session name', () => {
    expect(listSessions(parseFixture('cubeTime.txt'))).toEqual([['Squan', 'sq1']]);
  });

  it('makes a session of each Twisty Timer puzzle and category', () => {
    expect(listSessions(parseFixture('twistyTimerBackup.txt'))).toEqual([
      ['Normal', '333'],
      ['Normal', 'pyraminx'],
      ['OH', '333'],
    ]);
  });

  it('takes the puzzle of an external export from its file name', () => {
    const text = readFixture('twistyTimerExternal.txt');

    const file = parseTimerExport(text, 'Solves_mega_My_best_2024-03-14_12-00.txt');

    expect(listSessions(file)).toEqual([['My_best', 'megaminx']]);
  });
});

describe('text', () => {
  it('keeps unescaped quotes and line breaks in a Twisty Timer note', () => {
    expect(parseFixture('twistyTimerBackup.txt').times[0].note).toBe('a "lucky"\none; really');
  });

  it('keeps the commas and line breaks of unquoted CubeTime scrambles', () => {
    expect(parseFixture('cubeTime.csv').times.map(({ scramble }) => scramble)).toEqual([
      '(1, 0) / (-3, 3) /',
      "R++ D-- U\nR-- D++ U'",
      'R U F2',
    ]);
  });

  it('keeps a csTimer note that starts with a bare quote', () => {
    const rows = '1;10.00;"lucky" skip;R;N/A\n2;11.00;"a;b";U;N/A';

    const { times } = parseTimerExport(CSTIMER_HEADER + rows);

    expect(times.map(({ note }) => note)).toEqual(['"lucky" skip', 'a;b']);
  });

  it('reads multi-line cells across the batches of a long file', () => {
    const scramble = 'R++ D--\n'.repeat(7).trim();

    const { times } = parseTimerExport(CSTIMER_HEADER + `1;9.00;;"${scramble}";N/A\n`.repeat(2000));

    expect(times.map((entry) => entry.scramble)).toEqual(Array(2000).fill(scramble));
  });
});

it('keeps the result of a +4', () => {
  const file = parseTimerExport('{"session1":[[[4000,10000],"","",1700000000]]}');

  expect(listResults(file)).toEqual(['12000 plus2']);
});

describe.each([
  ['a byte-order mark', (text) => `\uFEFF${text}`],
  ['CRLF', (text) => text.replace(/\n/g, '\r\n')],
  ['a title row', (text) => `My times, 2024\n\n${text}`],
  ['empty rows', (text) => `${text.replace('\n', '\n\n')}\n\n`],
  ['an upper-case first row', (text) => text.replace(/.*/, (line) => line.toUpperCase())],
])('a file saved with %s', (description, changeText) => {
  it.each(TABLE_FIXTURES)('gives the same result for %s', (name) => {
    expect(parseTimerExport(changeText(readFixture(name)), name)).toEqual(parseFixture(name));
  });
});

it.each([',', ';', '\t'])(
  'reads a Twisty Timer backup saved with the separator %j',
  (separator) => {
    const text = `${TWISTY_HEADER}333,Normal,14345,1700000000123,R U,1,\n`.replace(/,/g, separator);

    expect(listResults(parseTimerExport(text))).toEqual(['12345 plus2']);
  },
);

describe('dates', () => {
  it.each([
    '2024/3/14 18:30',
    '14.03.2024 18:30:00',
    '3/14/24 6:30 PM',
    '14 Mar 2024 18:30',
    'March 14, 2024 6:30 pm',
  ])('reads %s as local time', (dateText) => {
    expect(parseDates([dateText])).toEqual([new Date(2024, 2, 14, 18, 30).toISOString()]);
  });

  it('applies a zone offset', () => {
    expect(parseDates(['2024-03-14T12:00:00.250-05:30'])).toEqual(['2024-03-14T17:30:00.250Z']);
  });

  it('takes the order of day and month from a later row', () => {
    expect(parseDates(['01/02/2024', '01/20/2024'])[0]).toBe(new Date(2024, 0, 2).toISOString());
  });

  it('asks for the order of day and month when no row shows it', () => {
    expect(() => parseDates(['01/02/2024'])).toThrow('“01/02/2024” can be read in two ways');
  });

  it('gives an undated solve the date of the one before it', () => {
    const [firstDate, secondDate] = parseDates(['2024-03-14 10:00:00', 'N/A']);

    expect(secondDate).toBe(firstDate);
  });
});

it('lists each skipped row with its number and reason', () => {
  const rows = [
    '1;10.00;;R;2024-03-01 10:00:00',
    '2;fast;;R;2024-03-01 10:01:00',
    '',
    '3;10.00;;R;2024-02-30 10:00:00',
    '4;25:00:00;;R;2024-03-01 10:02:00',
    'Total;40.00;;;',
  ];

  expect(parseTimerExport(CSTIMER_HEADER + rows.join('\n')).skippedRows).toEqual([
    { location: 'Row 3', reason: 'The time “fast” cannot be read.' },
    { location: 'Row 5', reason: 'The date “2024-02-30 10:00:00” cannot be read.' },
    { location: 'Row 6', reason: 'The time is over 24 hours.' },
    { location: 'Row 7', reason: 'The date is missing.' },
  ]);
});

it.each([
  ['is empty', ' \n'],
  ['is not a file from', 'Name,Date,Time\nAda,2024-01-01,10:00'],
  ['is not a file from', '{"name":"a package"}'],
  ['has no “Date” column', 'No.;Time;Comment;Scramble\n1;10.00;;R'],
  ['holds no solves', CSTIMER_HEADER],
  ['saved the date as the number', `${CSTIMER_HEADER}1;10.00;;R;45352.77\n`],
  ['spreadsheet has rounded the date', `${TWISTY_HEADER}333,Normal,9000,1.7E+12,R,0,\n`],
])('rejects a file with the message "%s"', (expectedMessage, text) => {
  expect(() => parseTimerExport(text)).toThrow(expectedMessage);
});

it.each([...TABLE_FIXTURES, 'csTimer.txt'])('rejects a truncated %s', (name) => {
  expect(() => parseTimerExport(readFixture(name).slice(0, -30))).toThrow('cut short');
});
