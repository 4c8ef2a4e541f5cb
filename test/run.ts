import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { withConnection } from '@desktide/backend/core/database';
import { urlOfDatabase } from '../dev/server/postgres';
import { ROOT } from './support/builds';
import { chromiumOptions } from './support/chromium';

const REPORT = join(ROOT, 'out/test-report.json');
const total = { passed: 0, failed: 0 };

const fromJest = (report: any) => ({ passed: report.numPassedTests, failed: report.numFailedTests });
const fromPlaywright = ({ stats }: any) => ({
  passed: stats.expected,
  failed: stats.unexpected + stats.flaky,
});

function run(command: string, args: string[], count: (report: unknown) => typeof total) {
  rmSync(REPORT, { force: true });
  const env = { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT };
  const { status, signal } = spawnSync(command, args, { cwd: ROOT, env, stdio: 'inherit' });
  if (signal === 'SIGINT') process.exit(130);
  const { passed = 0, failed = 0 } = existsSync(REPORT)
    ? count(JSON.parse(readFileSync(REPORT, 'utf8')))
    : {};
  total.passed += passed;
  // A runner can fail with no failed test to show for it, as when a file does not load.
  total.failed += status === 0 ? failed : Math.max(failed, 1);
}

try {
  chromiumOptions();
  await withConnection(urlOfDatabase('postgres'), (client) => client.query('select 1'));
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}

mkdirSync(dirname(REPORT), { recursive: true });
run('npx', ['vitest', 'run', '--reporter=default', '--reporter=json', `--outputFile=${REPORT}`], fromJest);
run(
  'npm',
  ['run', 'test', '--workspace=apps/frontend', '--if-present', '--', '--json', `--outputFile=${REPORT}`],
  fromJest,
);
run('npx', ['playwright', 'test', '--forbid-only', '--reporter=list,json'], fromPlaywright);

console.log(`\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
