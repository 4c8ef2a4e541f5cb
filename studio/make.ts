import { makeAudio } from './audio/make';
import { makeDocuments } from './documents/make';
import { makeIcons } from './icons/make';
import { makeLectures, makeSlides } from './lectures/make';

const JOBS = new Map<string, (only: string[]) => Promise<void>>([
  ['icons', makeIcons],
  ['audio', makeAudio],
  ['slides', makeSlides],
  ['lectures', makeLectures],
  ['documents', makeDocuments],
]);

const [name = '', ...only] = process.argv.slice(2);
const job = JOBS.get(name);

if (job) {
  await job(only);
} else {
  console.error(`Usage: npm run studio -- ${[...JOBS.keys()].join('|')} [id ...]`);
  process.exitCode = 1;
}
