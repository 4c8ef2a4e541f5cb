import { handlesOf } from './nameShape';
import { isVietnamese, ORDINARY, wordsOf } from './vocabulary';

export type EmailOwnerTest = (name: string) => boolean;

const MIN_AFFIX_LENGTH = 6;

/** The prefixes and suffixes of `mailbox`, since "tinpagaduan" is Cristina Pagaduan's. */
function listAffixes(mailbox: string): string[] {
  return Array.from(mailbox.slice(MIN_AFFIX_LENGTH), (_, index) => [
    mailbox.slice(0, MIN_AFFIX_LENGTH + index),
    mailbox.slice(-MIN_AFFIX_LENGTH - index),
  ]).flat();
}

/** Returns a predicate for whether the local part of one of `emails` is derived from `name`. */
export function buildEmailOwnerTest(emails: string[]): EmailOwnerTest {
  const mailboxes = new Set(
    emails.flatMap((email) => {
      const words = wordsOf(email.replace(/\n|[@[( ][^]*/g, '')).filter((word) => !ORDINARY.has(word));
      return [words.join(''), ...words];
    }),
  );
  const mailboxFragments = new Set([...mailboxes].flatMap((mailbox) => [mailbox, ...listAffixes(mailbox)]));
  return (name) => {
    if (mailboxFragments.size === 0) return false;
    const words = wordsOf(name);
    if (words.length === 1) return name.length > 7 && mailboxes.has(name.toLowerCase());
    const rareWords = words.filter((word) => word.length > 3 && !isVietnamese(word));
    return [...handlesOf(name), ...rareWords].some((handle) => mailboxFragments.has(handle));
  };
}
