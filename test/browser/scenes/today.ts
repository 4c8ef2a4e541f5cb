import { scene } from '../scene';

scene('a first day', async ({ openApp, look }) => {
  const { page, t } = await openApp();
  await look('empty');

  await page.getByRole('button', { name: t('moods.4'), exact: true }).click();
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await page.getByLabel(t('today.streak', { count: 1 })).waitFor();
  await look('first entry');
});
