import { LANGUAGES } from '@desktide/shared/content/languages';
import { clickButton, getTextbox, getVisibleText, openTab } from './controls';
import { saveCheckIn, saveReflection } from './entryActions';
import { expect, test } from './fixtures';

/** The workdays of 4 to 22 January 2027. Meetings fill each Monday, and the last Friday. */
const WORKDAYS = [
  { date: '04', mood: 2, en: 'Back-to-back meetings, exhausted', vi: 'Họp cả ngày, rất mệt' },
  { date: '05', mood: 4, en: 'Finally finished the report', vi: 'Cuối cùng cũng xong báo cáo' },
  { date: '06', mood: 3, en: 'Read a contract', vi: 'Đọc hợp đồng cả ngày' },
  { date: '07', mood: 4, en: 'No overtime today', vi: 'Hôm nay không phải tăng ca' },
  { date: '08', mood: 4, en: 'Lunch by the lake', vi: 'Ăn trưa bên hồ' },
  { date: '11', mood: 2, en: 'Too many meetings again, drained', vi: 'lai hop lien mien, kiet suc' },
  { date: '12', mood: 5, en: 'Fixed the bug at last', vi: 'Sửa xong lỗi rồi' },
  { date: '13', mood: 3, en: 'Updated the template', vi: 'Dọn hộp thư' },
  { date: '14', mood: 4, en: 'I met the client', vi: 'Gặp khách hàng' },
  { date: '15', mood: 4, en: 'Rain all afternoon', vi: 'Mưa cả buổi chiều' },
  { date: '18', mood: 1, en: 'Meetings all day, worn out', vi: 'Họp suốt từ sáng, mệt rã rời' },
  { date: '19', mood: 5, en: 'Hit my target', vi: 'Đạt chỉ tiêu tháng' },
  { date: '20', mood: 4, en: 'A quiet day', vi: 'Một ngày yên ả' },
  { date: '21', mood: 4, en: 'Walked to the office', vi: 'Đi bộ tới văn phòng' },
  { date: '22', mood: 3, en: 'Another pointless meeting', vi: 'Lại một cuộc họp vô bổ' },
];

const REFLECTION_DATE = '11';

const REFLECTIONS = {
  en: {
    title: 'Six meetings in a row',
    moment: 'I was in meetings all day and left exhausted.',
    takeaway: 'Next time, I will ask for an agenda.',
  },
  vi: {
    title: 'Sáu cuộc họp liền',
    moment: 'Tôi họp cả ngày, về nhà kiệt sức.',
    takeaway: 'Lần sau tôi sẽ hỏi nội dung trước.',
  },
};

const EXPECTED_EVIDENCE = {
  en: ['5 entries in 30 days', '2.0', 'on these 4 days', '4.0', 'on 11 other days', 'Meetings all day'],
  vi: ['5 ghi chép trong 30 ngày', '2,0', '4,0', 'Họp cả ngày'],
};

for (const language of LANGUAGES) {
  test(`three weeks of typed notes in ${language} give patterns, evidence and a takeaway`, async ({
    openApp,
  }) => {
    const app = await openApp({ language, now: '2027-01-04T09:00' });
    const { page, t } = app;
    for (const { date, mood, [language]: note } of WORKDAYS) {
      await page.clock.setSystemTime(`2027-01-${date}T18:00`);
      await page.clock.fastForward('01:00');
      await saveCheckIn(app, { mood, note });
      if (date === REFLECTION_DATE) {
        await saveReflection(app, REFLECTIONS[language]);
        await clickButton(app, 'common.goBack');
      }
    }

    await test.step('the takeaway returns with its situation', async () => {
      const card = page.getByRole('button', { name: REFLECTIONS[language].takeaway });
      await expect(card).toContainText(t('tags.meeting-overload'));
      await clickButton(app, 'takeaway.answers.tried');
      await getTextbox(app, 'takeaway.noteLabel').fill('OK');
      await clickButton(app, 'common.save');
      await expect(card).toBeHidden();
    });

    await test.step('Insights lists the three patterns and no other', async () => {
      await openTab(app, 'Insights');
      await expect(page.getByRole('button', { name: /\d (entries|ghi chép)/ })).toContainText([
        t('tags.meeting-overload') + t('common.entries', { count: 5 }),
        t('tags.exhaustion') + t('common.entries', { count: 4 }),
        t('tags.progress') + t('common.entries', { count: 3 }),
      ]);
      await expect(page.getByRole('button', { name: /\d (entries|ghi chép)/ })).toHaveCount(3);
    });

    await test.step('the pattern shows its evidence', async () => {
      await page.getByRole('button', { name: t('tags.meeting-overload') }).click();
      for (const text of [...EXPECTED_EVIDENCE[language], REFLECTIONS[language].takeaway]) {
        await expect(getVisibleText(app, text)).toBeVisible();
      }
    });
  });
}
