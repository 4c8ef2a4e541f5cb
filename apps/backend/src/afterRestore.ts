import { id } from '@desktide/shared/schemas/fields';
import { runCommand } from './core/command';
import { loadSettings, releaseContext } from './release';
import { recoverFromRestore } from './services/restore';

runCommand(async () => {
  const deletedIds = process.argv.slice(2);
  if (!deletedIds.every((given) => id.safeParse(given).success)) {
    throw new Error('Usage: node afterRestore.mjs [id of an account deleted since the backup]...');
  }

  const context = await releaseContext(loadSettings());
  const { deleted, kept } = await recoverFromRestore(context, deletedIds);
  await context.db.$client.end();
  console.log(
    `Accounts deleted again: ${deleted}. Accounts whose devices will send everything again: ${kept}.`,
  );
});
