import type { KeywordMap } from '../keywordMap';
import { LIFT } from './lift';
import { PEOPLE } from './people';
import { SELF } from './self';
import { CLASSES, GRAMMAR, SPELLINGS } from './words';
import { WORKLOAD } from './workload';

export const VIETNAMESE: KeywordMap = {
  spellings: SPELLINGS,
  classes: CLASSES,
  grammar: GRAMMAR,
  tags: { ...WORKLOAD, ...PEOPLE, ...SELF, ...LIFT },
};
