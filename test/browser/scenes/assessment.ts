import { assessment, daysAgo } from '../../support/records';
import { clickButton } from '../controls';
import { getAnswerOption, getRow, openAssessment } from '../journeyActions';
import { scene } from '../scene';

scene('a first self-assessment', async ({ openApp, look }) => {
  await openAssessment(await openApp());
  await look('start');
});

scene('a repeated self-assessment', async ({ openApp, look }) => {
  const app = await openApp({
    records: [
      assessment({
        answers: [2, 3, 2, 3, 2, 3, 3, 2, 3, 4, 4, 3, 3, 3, 3],
        takenAt: Date.parse(daysAgo(90)),
      }),
      assessment({
        answers: [4, 4, 3, 2, 2, 2, 4, 3, 4, 5, 4, 4, 3, 3, 3],
        takenAt: Date.parse(daysAgo(30)),
      }),
    ],
  });
  await openAssessment(app);
  await clickButton(app, 'assessment.retake');
  await getAnswerOption(app, 3).click();
  await look('question');

  await clickButton(app, 'common.close');
  await look('history');

  await getRow(app, app.t('assessment.total', { total: 50, top: 75 })).click();
  await look('result');
});
