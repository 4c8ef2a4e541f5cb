import type { Span } from '../text';
import type { EmailOwnerTest } from './emailOwner';
import { couldBeName, hasGivenNames, isFamiliarName, readName } from './nameShape';
import { isAllVietnamese } from './vocabulary';

const JOINED_WORDS = /(?<![\w-])(?=[\w-]{0,40}(?:[a-z][A-Z]|_|\.(?:pdf|doc)))[\w-]{6,80}(\.(?:pdf|docx?))?/g;
const WORD = /[A-Z]?[a-z]+|[A-Z]+(?![a-z])/g;
const DOCUMENT_WORD = /^(?:cv|resume)$/i;

/** Names written without spaces, as in a file name or a hashtag: "CV_NguyenThiLan_2026.pdf", "#JaneDoe". */
export function findJoinedNames(text: string, ownsEmail: EmailOwnerTest): Span[] {
  return [...text.matchAll(JOINED_WORDS)].flatMap(({ 0: token, 1: extension = '', index }) => {
    const allWords = [...token.slice(0, token.length - extension.length).matchAll(WORD)];
    const words = allWords.filter(([word]) => !DOCUMENT_WORD.test(word) && !/^(?:final|v)$/i.test(word));
    const name = readName(words.map(([word]) => word.charAt(0).toUpperCase() + word.slice(1)).join(' '));
    const wordCount = name.split(' ').length;
    const [first, last] = [words[0], words[wordCount - 1]];
    if (!first || !last || wordCount < 2 || !couldBeName(name)) return [];
    const isCvFile = allWords.some(([word]) => DOCUMENT_WORD.test(word));
    const isName = isFamiliarName(name)
      ? isCvFile || ownsEmail(name) || (wordCount > 2 && hasGivenNames(name))
      : !isAllVietnamese(name) && isCvFile;
    return isName ? [{ start: index + first.index, end: index + last.index + last[0].length }] : [];
  });
}
