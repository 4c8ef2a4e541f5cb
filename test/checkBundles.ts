import { readFileSync } from 'node:fs';
import { listStartupScripts } from './bench/app/sourceMaps';
import { exportRelease, filesIn, ROOT } from './support/builds';

const releaseDirectory = exportRelease();
const maps = filesIn(releaseDirectory).filter((file) => file.endsWith('.map'));
const webViewMaps = maps.filter((map) => map.includes('/www.bundle/'));
const startupMaps = {
  ios: maps.filter((map) => map.includes('/js/ios/')),
  android: maps.filter((map) => map.includes('/js/android/')),
  web: listStartupScripts(releaseDirectory).map((script) => `${script}.map`),
};

/** Lists the files in a bundle, as paths from the root of the repository. */
function listSources(map: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(map, 'utf8'));
  return sources.map((source) => source.replace(ROOT, '/'));
}

function hasPdfLibrary(sources: string[]): boolean {
  return sources.some((source) => source.includes('node_modules/unpdf/'));
}

const problems: string[] = [];

for (const [platform, platformMaps] of Object.entries(startupMaps)) {
  const sources = platformMaps.flatMap(listSources);
  // An empty source map would pass every check for absence.
  if (!sources.includes('/apps/frontend/index.ts'))
    problems.push(`No source map lists the ${platform} app's entry.`);
  if (hasPdfLibrary(sources)) problems.push(`The ${platform} start-up bundle holds unpdf.`);
}

if (!hasPdfLibrary(webViewMaps.flatMap(listSources))) problems.push('No bundle in www.bundle holds unpdf.');

for (const source of new Set(maps.flatMap(listSources))) {
  if (!source.includes('node_modules/') && /\/(dev|test)\//.test(source))
    problems.push(`The release holds ${source}.`);
}

console.log(
  problems.join('\n') ||
    'The iOS, Android and web bundles hold nothing of dev/ or test/, and none loads unpdf at start-up.',
);
process.exitCode = problems.length > 0 ? 1 : 0;
