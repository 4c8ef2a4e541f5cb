import { EPONYMOUS_EMPLOYERS } from '../../content/masking/vocabulary';
import type { Span } from '../text';
import { buildEmailOwnerTest } from './emailOwner';
import { findNamesInLinks, findProfileHandles } from './links';
import { findNameCandidates } from './nameCandidates';
import { findAlias, findCompanions, findFullForms } from './nameNeighbours';
import { guessOwner } from './nameOwner';
import { findRepeats } from './nameRepeats';
import { findAnnouncedNames, findLabelledNames } from './namesByCue';
import { findNamesByLayout } from './namesByLayout';
import { couldBeName, isClosedUpHeading, isFamiliarName, readName, titleLength } from './nameShape';
import { findInformalNames } from './namesInformal';
import { findNamesInProse } from './namesInProse';
import { findNamesInTables } from './namesInTables';
import { findJoinedNames } from './namesJoined';
import { findUncapitalisedNames } from './namesUncapitalised';
import { foldedSet } from './patterns';
import { isAllVietnamese } from './vocabulary';

interface NameClues {
  isCv: boolean;
  likelyName: string;
  emails: string[];
}

const EMPLOYERS = foldedSet(EPONYMOUS_EMPLOYERS);

function readLikelyName(largest: string): string {
  const text = largest.trim().replace(/\s/g, ' ');
  const rest = text.slice(titleLength(text));
  const name = /^[a-z '-]+$/.test(rest) ? rest : readName(rest);
  const isCutShort = /^ [A-Za-z]/.test(rest.slice(name.length));
  const isDoubtful = isCutShort || isAllVietnamese(name) || isClosedUpHeading(name);
  return isFamiliarName(name) || (couldBeName(name) && !isDoubtful) ? name : '';
}

export function findNames(text: string, { isCv, likelyName, emails }: NameClues): Span[] {
  const ownsEmail = buildEmailOwnerTest([...emails, ...(isCv ? findProfileHandles(text) : [])]);
  const textOf = ({ start, end }: Span): string => text.slice(start, end);
  // The largest text of a job ad is its title or its employer.
  const largest = isCv ? readLikelyName(likelyName) : '';
  const labelled = findLabelledNames(text);
  const candidates = findNameCandidates(text);
  const inProse = findNamesInProse(candidates, ownsEmail);
  // Further down, such a name may be a referee's.
  const isOwnerKnown =
    largest !== '' ||
    [...labelled, ...inProse.filter((span) => ownsEmail(textOf(span)))].some(
      ({ start }) => start < text.length / 3,
    );
  // A known employer's name is a person's only when it matches an e-mail or opens a CV.
  const inferred = [...inProse, ...findNamesByLayout(text, { isCv, ownsEmail, isOwnerKnown })].filter(
    (span) =>
      !EMPLOYERS.has(textOf(span).toLowerCase()) ||
      ownsEmail(textOf(span)) ||
      (isCv && span.start === text.search(/\w/)),
  );
  const direct = [
    ...labelled,
    ...inferred,
    ...findAnnouncedNames(text),
    ...findInformalNames(text),
    ...(isCv ? findJoinedNames(text, ownsEmail) : []),
    ...findNamesInTables(text),
    ...findUncapitalisedNames(text, ownsEmail),
  ];
  const people = candidates.filter(({ name }) => !EMPLOYERS.has(name.toLowerCase()));
  const found = [
    ...direct,
    ...findFullForms(text, people, direct),
    ...(isCv && !isOwnerKnown ? guessOwner(text, people, direct, ownsEmail) : []),
  ].flatMap((span) => [span, ...findAlias(text, span)]);
  const names = [...new Set([largest, ...found.map(textOf)])];
  const repeats = findRepeats(text, names);
  const companions = findCompanions(text, repeats);
  return [...found, ...repeats, ...companions, ...findNamesInLinks(text, names, isCv)];
}
