import { CUE_POINTS } from '../../content/keywords/keywordMap';
import { filterByList } from './filterMatches';
import type { Match } from './matchPhrases';

export interface Requirement {
  minPoints: number;
  /** Whether cues that are insufficient alone add up only beside a match from `subjects`. */
  isSubjectRequired: boolean;
}

/** Cues add up only while each starts within this many tokens of an earlier one. */
const MAX_CUE_DISTANCE = 14;

function getPoints({ phrase }: Match): number {
  return CUE_POINTS[phrase.listName as keyof typeof CUE_POINTS];
}

function clusterByDistance(cues: Match[]): Match[][] {
  const clusters: Match[][] = [];
  let maxStartIndex = -1;
  for (const cue of cues) {
    if (cue.tokenIndexes[0]! > maxStartIndex) clusters.push([]);
    clusters.at(-1)!.push(cue);
    maxStartIndex = Math.max(maxStartIndex, cue.endIndex + MAX_CUE_DISTANCE);
  }
  return clusters;
}

/** A phrase scores once in a cluster, and so does a token. */
function isDuplicate(cue: Match, other: Match): boolean {
  return (
    cue.phrase.pattern === other.phrase.pattern ||
    cue.tokenIndexes.some((index) => other.tokenIndexes.includes(index))
  );
}

function selectFromCluster(cluster: Match[], { minPoints, isSubjectRequired }: Requirement): Match[] {
  const sufficientCues = cluster.filter((cue) => getPoints(cue) >= minPoints);
  if (sufficientCues.length > 0) return sufficientCues;

  const selected = filterByList(cluster, 'subjects').slice(0, 1);
  if (isSubjectRequired && selected.length === 0) return [];

  let points = selected.length * CUE_POINTS.subjects;
  const candidates = cluster
    .filter(({ phrase }) => phrase.listName !== 'subjects')
    .sort((a, b) => getPoints(b) - getPoints(a));
  for (const cue of candidates) {
    if (selected.some((other) => isDuplicate(cue, other))) continue;
    selected.push(cue);
    points += getPoints(cue);
    if (points >= minPoints) return selected;
    // Weak cues sort last, and only one of them scores.
    if (cue.phrase.listName === 'weak') break;
  }
  return [];
}

/** Given one tag's `cues` in text order, returns those that earn the tag, or none. */
export function selectEvidence(cues: Match[], requirement: Requirement): Match[] {
  return clusterByDistance(cues).flatMap((cluster) => selectFromCluster(cluster, requirement));
}
