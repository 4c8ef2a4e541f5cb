import { runCommand } from './core/command';
import { loadSettings, releaseContext } from './release';
import { publishLibrary } from './services/library/publish';

runCommand(async () => {
  const [argument] = process.argv.slice(2);
  if (argument !== undefined) {
    throw new Error(`Unexpected argument "${argument}": set CONTENT_DIR to publish another directory.`);
  }

  const context = await releaseContext(loadSettings());
  const items = await publishLibrary(context);
  await context.db.$client.end();
  const freeCount = items.filter(({ premium }) => !premium).length;
  console.log(`Published ${context.contentDirectory}. Items: ${items.length}. Free: ${freeCount}.`);
});
