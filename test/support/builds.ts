import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

const APP_SOURCES = ['apps/frontend', 'packages/shared'];
const NOT_SOURCE = /^(node_modules|dist|test|ios|android|\.expo|.*\.tsbuildinfo)$/;

/** The production web build of the app with dev/'s stand-ins. */
export function exportDevApp() {
  return exportProject('dev', 'dev-web', ['--platform=web', '--source-maps'], APP_SOURCES);
}

/** The app as it ships, for iOS, Android and the web. */
export function exportRelease() {
  // React Native has no Hermes compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  return exportProject(
    'apps/frontend',
    'release',
    ['--platform=all', '--source-maps', ...bytecode],
    APP_SOURCES,
  );
}

/** Exports an Expo project to `out/<name>`, unless nothing has changed since last time, and returns that folder. */
export function exportProject(project: string, name: string, flags: string[], imported: string[] = []) {
  const output = join(ROOT, 'out', name);
  const stampFile = join(output, '.sources');
  const sources = [project, ...imported].flatMap((folder) => filesIn(join(ROOT, folder), NOT_SOURCE));
  const hash = createHash('sha256').update(flags.join());
  for (const file of [...sources, join(ROOT, 'package-lock.json')])
    hash.update(file).update(readFileSync(file));
  const stamp = hash.digest('hex');
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return output;

  console.log(`Exporting ${project} to out/${name}`);
  const { status, stdout, stderr } = spawnSync('npx', ['expo', 'export', '--output-dir', output, ...flags], {
    cwd: join(ROOT, project),
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  if (status !== 0) throw new Error(`Exporting ${project} failed.\n${stdout}${stderr}`);
  writeFileSync(stampFile, stamp);
  return output;
}

export function filesIn(folder: string, skipped?: RegExp): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skipped?.test(name))
    .flatMap((item) =>
      item.isDirectory() ? filesIn(join(folder, item.name), skipped) : join(folder, item.name),
    );
}
