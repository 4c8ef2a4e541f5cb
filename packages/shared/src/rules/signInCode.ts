import { CODE_LENGTH } from '../schemas/auth';

/**
 * Returns the code in `inputText`, the field's text after an edit of `previousCode`. Digits appended beyond
 * CODE_LENGTH replace `previousCode`, so a wrong code need not be cleared before the next is pasted.
 */
export function parseCodeInput(inputText: string, previousCode: string): string {
  const digits = inputText.normalize('NFKC').replace(/\D/g, '');
  const isReplacement = digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  const startIndex = isReplacement ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + CODE_LENGTH);
}
