import { readFileSync } from 'node:fs';
import { exportRelease, filesIn, ROOT } from './support/builds';

const maps = filesIn(exportRelease()).filter((file) => file.endsWith('.map'));

/** The project's own files in a bundle, from the root of the repository. */
function sourcesOf(map: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(map, 'utf8'));
  return sources
    .filter((source) => !source.includes('node_modules/'))
    .map((source) => source.replace(ROOT, '/'));
}

const problems = [
  // A map that lists nothing would pass the check below unearned.
  ...['ios', 'android', 'web']
    .filter(
      (platform) =>
        !maps
          .filter((map) => map.includes(`/js/${platform}/`))
          .flatMap(sourcesOf)
          .includes('/apps/frontend/index.ts'),
    )
    .map((platform) => `No source map lists the ${platform} app's entry.`),
  ...[...new Set(maps.flatMap(sourcesOf))]
    .filter((source) => /\/(dev|test)\//.test(source))
    .map((source) => `The release holds ${source}.`),
];

console.log(problems.join('\n') || 'The iOS, Android and web bundles hold nothing of dev/ or test/.');
process.exitCode = problems.length > 0 ? 1 : 0;
