import { EPONYMOUS_EMPLOYERS } from '../../content/masking/vocabulary';
import type { Span } from '../text';
import { buildEmailOwnerTest } from './emailOwner';
import { findNamesInLinks, findProfileHandles } from './links';
import { findNameCandidates } from './nameCandidates';
import { findNameFields } from './nameFields';
import { findAlias, findCompanions, findFullForms } from './nameNeighbours';
import { findOwner } from './nameOwner';
import { findRepeats } from './nameRepeats';
import { findAnnouncedNames, findLabelledNames } from './namesByCue';
import { findNamesByLayout, findWrappedOwner } from './namesByLayout';
import { couldBeName, isClosedUpHeading, isFamiliarName, readName, titleLength } from './nameShape';
import { findNamesInGreetings } from './namesInGreetings';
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
const CV_TITLE = /^\W*(?:(?:cv|resume|curriculum vitae)\W+)?$/i;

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
  const candidates = findNameCandidates(text);
  const fields = findNameFields(text);
  // A known employer's name is a person's only when it matches an e-mail or opens a CV.
  const isNotEmployer = (span: Span): boolean =>
    !EMPLOYERS.has(textOf(span).toLowerCase()) ||
    ownsEmail(textOf(span)) ||
    (isCv && CV_TITLE.test(text.slice(0, Math.min(span.start, 40))));
  const direct = [
    ...findLabelledNames(text),
    ...findNamesInProse(candidates, ownsEmail).filter(isNotEmployer),
    ...findNamesByLayout(fields, isCv, ownsEmail).filter(isNotEmployer),
    ...findAnnouncedNames(text),
    ...findNamesInGreetings(text),
    ...findInformalNames(text),
    ...findNamesInTables(text),
    ...findUncapitalisedNames(text, ownsEmail),
    ...(isCv ? [...findJoinedNames(text, ownsEmail), ...findWrappedOwner(text, ownsEmail)] : []),
  ];
  const ownerCandidates = [...fields, ...candidates].filter(isNotEmployer);
  const found = [
    ...direct,
    ...findFullForms(text, candidates.filter(isNotEmployer), direct),
    ...(isCv
      ? findOwner(text, ownerCandidates, { found: direct, hasLikelyName: largest !== '', ownsEmail })
      : []),
  ].flatMap((span) => [span, ...findAlias(text, span)]);
  const names = [...new Set([largest, ...found.map(textOf)])];
  const repeats = findRepeats(text, names);
  const companions = findCompanions(text, repeats);
  return [...found, ...repeats, ...companions, ...findNamesInLinks(text, names, isCv)];
}
