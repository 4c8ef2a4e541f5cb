import { describe, expect, test } from 'vitest';
import { applyMasks, findMaskSpans, type MaskInput } from '../../src/rules/masking/mask';

function mask(text: string, options: Partial<MaskInput> = {}) {
  return applyMasks(text, findMaskSpans({ text, kind: 'cv', ...options }));
}

describe.each(['cv', 'jd'] as const)('in a document marked as a %s', (kind) => {
  test.each([
    'an.le+cv@mail.example.com.vn',
    "o'neill@example.ie",
    'rosalind [at] example [dot] org',
    'seun at gmail.com',
    'giahan.hua @ example.com',
    'marisol@\nexample.org',
    'marisol\n@example.org',
    'maianh.nguyen\n1995@gmail.c\nom',
    'lan@example.\ncom.vn',
    'z q @ e x a m p l e . c o m',
  ])('the e-mail %j is masked whole', (email) => {
    expect(mask(`• ${email} • 2024`, { kind })).toBe('• [EMAIL] • 2024');
  });

  test.each([
    '0912345678',
    '(028) 38.114.672',
    '+84 (0) 93 418 7265',
    '84-935-702-618',
    '0987 654\n321',
    '(503)\n555-0168',
    '0 8 5 2 6 3 9 1 4 7',
    '212.555.0101 x204',
    '555-0152',
    '01632 960123 / 960124',
    '(852) 5550 2793',
    '208 · 555 · 0139',
    '+254 712 555 064',
    '0034 655 501 928',
    '06 39 98 41 27',
    '06.39.98.41.27',
    '09.12.34.56.78',
    '03-2019-4567',
    '98555 03621',
    '1900 6789',
    '０９１２３４５６７８',
    'O912 345 678',
    'không chín một hai ba bốn năm sáu bảy tám',
  ])('the phone %j is masked whole', (phone) => {
    expect(mask(`use ${phone}.`, { kind })).toBe('use [PHONE].');
    expect(mask(`• ${phone}\n2019 - 2024`, { kind })).toBe('• [PHONE]\n2019 - 2024');
  });

  test.each([
    ['0345.678.901/0912345670', '[PHONE]/[PHONE]'],
    ['12/05/1998 0912345678', '12/05/1998 [PHONE]'],
    ['1998-0912345678', '1998-[PHONE]'],
    ['Chennai 600020 0915 843 026', 'Chennai 600020 [PHONE]'],
    ['£425 + VAT 0711111111', '£425 + VAT [PHONE]'],
    ['Company: 020 7946 0831', 'Company: [PHONE]'],
    ['0901234567 9 Lê Lợi Q1 TPHCM', '[PHONE] [ADDRESS]'],
    ['Email:2100458@sv.example.vn SĐT:0582740963', 'Email:[EMAIL] SĐT:[PHONE]'],
  ])('the crowded contacts in %j are told apart', (text, masked) => {
    expect(mask(text, { kind })).toBe(masked);
  });

  test.each([
    '145/12 Nguyễn Xí, P.26, Q. Bình Thạnh, TP.HCM',
    'Tầng 5, Tòa nhà Capital Place, 29 Cộng Hòa, Tân Bình',
    'Thôn Phú Mỹ, xã Hòa Tiến, huyện Hòa Vang, Đà Nẵng',
    'P.1204 CT2A KĐT Văn Quán - Hà Đông - Hà Nội',
    'ap 4 xa long hau huyen can giuoc long an',
    'Apt. 4B, 350 W. 57th St., New York, NY 10019-3701',
    'The Old Forge, Mill Lane, Stroud GL5 9QX',
    'Rose Cottage\nChurch Lane\nLittle Snoring\nNorfolk\nNR21 0HZ',
    'Unit 6/41 Wattlebird Parade, Coburg VIC 3058',
    'Số 5 ngõ 12 phố Huế, phường\nHàng Bài, quận\nHoàn Kiếm',
    '6 Lê Lợi, Cam Hải, Cam Lâm',
  ])('the address %j is masked without a label', (address) => {
    expect(mask(`${address}\nEDUCATION`, { kind })).toBe('[ADDRESS]\nEDUCATION');
  });

  test.each([
    'Lương 15.000.000 - 25.000.000 VNĐ, thưởng 01.000.000 - 05.000.000',
    'Pay: 55000-70000 EUR, +150 000 000 users, 500-1000 tickets',
    '01.03.2026 - 31.03.2026, 03/2020 - 08/2024, ca 0800-1600',
    'Địa chỉ IP: 10.120.30.0/24, Chrome 122.0.6261.94',
    'MST: 0312345678',
    'Engineer @ Booking.com, then worked at monday.com',
    'Company name: Walter Pemberton Analytics',
    'Đại học Tôn Đức Thắng, THPT Nguyễn Thị Minh Khai, Le Hong Phong High School',
    '2017-2022 Baker Street Media, London',
    'Địa điểm làm việc: Quận 7, TP.HCM',
    'Tiếng Anh Giao Tiếp, MS Access, Có Bằng B2',
    'Reports to: Chief Risk Officer',
    'Từ 04-19/6/2026, 01.03 - 15.04.2026, 05/10 - 09/10',
    'Store Manager\nTed Baker',
    'Shift Supervisor | Tim Hortons | 2018',
    '2019 Coronation Street (ITV)',
    'Quản lý 3 khu đô thị Vinhomes',
    'Giao hàng 3 tỉnh Hà Nam, Nam Định, Ninh Bình',
    'Top 10 Sao Khuê, Sao Đỏ, Sao Vàng',
    '08:00 Morning Prep: set up\nLunch Break 12:30',
    "We're Ben & Jerry's.",
  ])('%j is left alone', (line) => {
    const text = `EXPERIENCE\nAnalyst\n${line}`;
    expect(mask(text, { kind })).toBe(text);
  });
});

test.each(['TOEIC 860/990 0274 3629 185', 'vacancy 0425/2026\n091 1111 111'])(
  'the phone in %j is masked whole despite the digits before it',
  (text) => {
    expect(mask(text)).toMatch(/\[PHONE\]$/);
  },
);

test.each([
  [
    'left of a tab',
    '14 Alder Road\tManaged 12 staff\nLittle Snoring\tCut waste\nNorfolk NR21 0HZ\tRan the rota',
    '[ADDRESS]\tManaged 12 staff\n[ADDRESS]\tCut waste\n[ADDRESS]\tRan the rota',
  ],
  [
    'right of a tab',
    'Lập báo cáo thuế\t45 Nguyễn Trãi,\nĐối chiếu công nợ\tThanh Xuân, Hà Nội',
    'Lập báo cáo thuế\t[ADDRESS]\nĐối chiếu công nợ\t[ADDRESS]',
  ],
  [
    'left of a space',
    '45 Nguyễn Trãi, Lập báo cáo thuế\nQuận 1, TP.HCM Kiểm kê kho',
    '[ADDRESS] Lập báo cáo thuế\n[ADDRESS] Kiểm kê kho',
  ],
])('an address wrapped in the column %s is masked without the other column', (_, text, expected) => {
  expect(mask(text, { kind: 'jd' })).toBe(expected);
});

test('a lower-case address inside a sentence is masked up to its city', () => {
  expect(mask('đang trọ 45/2 đường số 8 linh trung thủ đức, 22t', { kind: 'jd' })).toBe(
    'đang trọ [ADDRESS], 22t',
  );
});

describe('a name is masked', () => {
  test.each([
    ['under a job title', 'Registered Nurse\nNkechi Uzoma, RN', 'Registered Nurse\n[NAME], RN'],
    ['before a job title on its line', 'THADDEUS OKONKWO Senior Accountant', '[NAME] Senior Accountant'],
    ['over two lines', 'NGUYỄN THỊ\nMAI ANH\nKẾ TOÁN', '[NAME]\nKẾ TOÁN'],
    ['when it spells a job without accents', 'LÊ TẤN PHÁT\nLỄ TÂN', '[NAME]\nLỄ TÂN'],
    ['with the family name first', 'Smith-Okoye, Jonathan R.\nEditor', '[NAME]\nEditor'],
    ['letter-spaced', 'P R O F I L E\nY E V A K O V A L', 'P R O F I L E\n[NAME]'],
    [
      'letter-spaced after a sidebar',
      'KỸ NĂNG\nExcel\nWord\nL Ê V Ă N P H O N G',
      'KỸ NĂNG\nExcel\nWord\n[NAME]',
    ],
    ['in lower case after an introduction', 'em tên trần thị mai, 22t', 'em tên [NAME], 22t'],
    ['with a rare family name', 'GIA ĐÌNH\nHọ và tên mẹ: Cà Thị Xương', 'GIA ĐÌNH\nHọ và tên mẹ: [NAME]'],
    ['after a label, in any script', 'Full name: 王小明', 'Full name: [NAME]'],
    [
      'in a table row that ran together',
      'SKILLS\nExcel\nFull name Kwabena Osei',
      'SKILLS\nExcel\nFull name [NAME]',
    ],
    [
      'again in a sentence, a link and a footer',
      'Grace Hill\nGrace led teams at John Lewis.\nexample.com/gracehill\nGRACE HILL - Page 2',
      '[NAME]\n[NAME] led teams at John Lewis.\nexample.com/[NAME]\n[NAME] - Page 2',
    ],
    ['but not the month that shares it', 'May Okafor\nSince May 2019', '[NAME]\nSince May 2019'],
    [
      'for a referee, whose employer stays',
      'Ian Roe\nREFERENCES\nNgozi Okafor\nGoldman Sachs\n212 555 0101',
      '[NAME]\nREFERENCES\n[NAME]\nGoldman Sachs\n[PHONE]',
    ],
    [
      'for each author of a paper',
      'Ian Roe\nPUBLICATIONS\nChen, L., Roe, I., & Patel, R. (2021)',
      '[NAME]\nPUBLICATIONS\n[NAME], [NAME], & [NAME] (2021)',
    ],
  ])('%s', (_, text, masked) => {
    expect(mask(text)).toBe(masked);
  });

  test.each([
    ['Gửi CV cho chị Thanh Trúc trước thứ Sáu.', 'Gửi CV cho chị [NAME] trước thứ Sáu.'],
    ['lh chị hương 0933111222', 'lh chị [NAME] [PHONE]'],
    ['Send it to Ingeborg Halvorsen at jobs@example.com.', 'Send it to [NAME] at [EMAIL].'],
    ['Our Head of Talent, Signe Dahl, reads each one.', 'Our Head of Talent, [NAME], reads each one.'],
    ['Teacher\nFull time\nHeadteacher: Rhodri Vaughan', 'Teacher\nFull time\nHeadteacher: [NAME]'],
    ['Give Tane a bell on 021 555 0192.', 'Give [NAME] a bell on [PHONE].'],
    ['If keen, Sarah is on 021 555 0192.', 'If keen, [NAME] is on [PHONE].'],
    ['Ring 021 555 0192 (Wiremu)', 'Ring [PHONE] ([NAME])'],
    ['Cần thì điện cho Thảo 0912345678', 'Cần thì điện cho [NAME] [PHONE]'],
    ['lh 0912345678 (c hương)', 'lh [PHONE] (c [NAME])'],
    ['14/01/26, 10:32 - Ngozi Okafor: still open', '14/01/26, 10:32 - [NAME]: still open'],
    ['Analyst\nHiring Manager\nSigne Dahl', 'Analyst\nHiring Manager\n[NAME]'],
    ['Kind regards,\nOrlaith', 'Kind regards,\n[NAME]'],
  ])('for the recruiter in %j', (text, masked) => {
    expect(mask(text, { kind: 'jd' })).toBe(masked);
  });
});

describe("a PDF's largest text", () => {
  const text =
    'SKILLS\nBudgets\nlead at Acme Ozioma Ekwueme 2024\nCURRICULUM VITAE\nSenior Data Engineer\nSƠ YẾU LÝ LỊCH';

  test('is masked wherever it stands when it is a name', () => {
    expect(mask(text, { likelyName: 'O Z I O M A E K W U E M E' })).toBe(
      text.replace('Ozioma Ekwueme', '[NAME]'),
    );
  });

  test.each([
    'CURRICULUM VITAE',
    'C U R R I C U L U M V I T A E',
    'Senior Data Engineer',
    'SƠ YẾU LÝ LỊCH',
    '',
  ])('stays when it is only the heading %j', (likelyName) => {
    expect(mask(text, { likelyName })).toBe(text);
  });
});

describe('a word added by hand', () => {
  test('is masked in any case, with or without accents, across a line end', () => {
    const text = 'dự án Sông Hồng, SONG HONG và sông\nhồng';
    expect(mask(text, { addedWords: [' song hồng '] })).toBe('dự án [NAME], [NAME] và [NAME]');
  });

  test('leaves longer words that contain it', () => {
    expect(mask('an analyst, a plan', { addedWords: ['An'] })).toBe('[NAME] analyst, a plan');
  });

  test('is masked inside a letter-spaced line', () => {
    expect(mask('at Z O R B A L A B S today', { addedWords: ['zorba'] })).toBe('at [NAME] L A B S today');
  });

  test('is plain text, never a pattern', () => {
    expect(mask('we use c++ and c', { kind: 'jd', addedWords: ['C++', '.*', '(', ' '] })).toBe(
      'we use [NAME] and c',
    );
  });

  test('changes nothing inside a contact that is masked already', () => {
    expect(mask('jane.doe@example.com', { addedWords: ['jane', 'example'] })).toBe('[EMAIL]');
  });
});
