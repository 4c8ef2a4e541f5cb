// Makes a release: one folder that needs only Node.
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { shippedFolder } from './src/paths';

const [target, web] = process.argv.slice(2);
if (!target || !web) throw new Error('Usage: tsx build.ts <folder to write> <folder of the web build>');

await build({
  entryPoints: ['main.ts', 'afterRestore.ts', 'publish.ts'].map((name) => join(shippedFolder('src'), name)),
  outdir: join(target, 'server'),
  outExtension: { '.js': '.mjs' },
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // Express and pg are CommonJS, and require Node's own modules.
  banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
});

const folders = { web, migrations: shippedFolder('migrations'), content: shippedFolder('content') };
for (const [name, source] of Object.entries(folders)) {
  await rm(join(target, name), { recursive: true, force: true });
  await cp(source, join(target, name), { recursive: true });
}
