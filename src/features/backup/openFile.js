import { isBackupStart, readBackupLines } from './formats/backupFile';
import { ImportError, MAX_FILE_BYTES } from './importErrors';
import { readTimerExport } from './parseTimerExport';
import { joinParts, readTextParts, splitIntoLines } from './textParts';

// UTF-16, archives, spreadsheets, photos and videos all have a zero byte near their start.
const BINARY_START_PATTERN = /^[^\0]{0,15}\0/;

/**
 * Steps that open a result of `files.pickFile`. They return `readFile(options)`, which gives the
 * steps of `parseTimerExport`. A backup has no size limit, because it is parsed as it is read; so
 * `pickedFile` must stay open for that call. Any other file is held as one string.
 */
export function* openFile(pickedFile) {
  const firstText = readTextParts(pickedFile).next().value?.text ?? '';
  if (isBackupStart(firstText)) {
    return () => readBackupLines(splitIntoLines(readTextParts(pickedFile)));
  }
  if (BINARY_START_PATTERN.test(firstText)) throw new ImportError('notText');
  if (pickedFile.size > MAX_FILE_BYTES) throw new ImportError('tooLarge');
  const text = yield* joinParts(readTextParts(pickedFile));
  return (options) => readTimerExport(text, pickedFile.name, options);
}
