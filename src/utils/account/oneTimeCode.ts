export const CODE_LENGTH = 6;

const COMPLETE_CODE_PATTERN = /\d{6}(?!\d)/;

/** Returns the code field's value after an edit changes its text from `previousCode` to `text`. */
export function parseCodeInput(text: string, previousCode: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  // A pasted code, alone or inside its message, replaces the digits typed so far.
  const pastedCode = COMPLETE_CODE_PATTERN.exec(insertedText)?.[0];
  return pastedCode ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
