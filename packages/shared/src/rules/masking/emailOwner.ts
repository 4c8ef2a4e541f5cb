import { handlesOf } from './nameShape';
import { isVietnamese, ORDINARY, wordsOf } from './vocabulary';

export type EmailOwnerTest = (name: string) => boolean;

const SHORTEST_END = 6;

/** The beginnings and endings of a mailbox, since "tinpagaduan" is Cristina Pagaduan's. */
function endsOf(mailbox: string): string[] {
  return Array.from(mailbox.slice(SHORTEST_END), (_, extra) => [
    mailbox.slice(0, SHORTEST_END + extra),
    mailbox.slice(-SHORTEST_END - extra),
  ]).flat();
}

/** Tells whether a name is the one that an e-mail address of the document was made from. */
export function buildEmailOwnerTest(emails: string[]): EmailOwnerTest {
  const mailboxes = new Set(
    emails.flatMap((email) => {
      const words = wordsOf(email.replace(/\n|[@[( ][^]*/g, '')).filter((word) => !ORDINARY.has(word));
      return [words.join(''), ...words];
    }),
  );
  const traces = new Set([...mailboxes].flatMap((mailbox) => [mailbox, ...endsOf(mailbox)]));
  return (name) => {
    if (traces.size === 0) return false;
    const words = wordsOf(name);
    if (words.length === 1) return name.length > 7 && mailboxes.has(name.toLowerCase());
    const rareWords = words.filter((word) => word.length > 3 && !isVietnamese(word));
    return [...handlesOf(name), ...rareWords].some((handle) => traces.has(handle));
  };
}
