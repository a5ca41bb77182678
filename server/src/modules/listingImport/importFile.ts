import { isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

const MAX_FILE_SIZE_MB = 20;
const MAX_FILE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;

export async function readImportFile(filePath: string): Promise<string> {
  // `end` is inclusive, so this reads at most one byte past the limit.
  const bytes = await buffer(createReadStream(filePath, { end: MAX_FILE_BYTES }));
  if (bytes.length > MAX_FILE_BYTES) {
    throw new Error(
      `${filePath} is larger than the limit of ${MAX_FILE_SIZE_MB} MB. Split it into smaller files.`,
    );
  }
  if (!isUtf8(bytes)) {
    throw new Error(
      `${filePath} is not a UTF-8 CSV file. In Excel, choose File > Save As > CSV UTF-8. ` +
        'In Google Sheets, choose File > Download > Comma-separated values.',
    );
  }
  return new TextDecoder().decode(bytes);
}
