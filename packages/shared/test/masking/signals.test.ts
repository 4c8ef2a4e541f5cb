import { describe, expect, test } from 'vitest';
import { applyMasks, findMaskSpans, type MaskInput } from '../../src/rules/masking/mask';

function maskText(text: string, kind: MaskInput['kind']) {
  return applyMasks(text, findMaskSpans({ text, kind }));
}

describe("a CV's owner is masked", () => {
  test.each([
    [
      'in lower case after "name is"',
      'my name is oluwaseun adeyemi and i clean',
      'my name is [NAME] and i clean',
    ],
    ['in lower case after "tên"', 'cháu tên lò văn pâng quê sơn la', 'cháu tên [NAME] quê sơn la'],
    ['with only the first letter in upper case', 'Nguyễn văn tèo\nthợ hồ', '[NAME]\nthợ hồ'],
    [
      'when a mailbox spells the name',
      '• hứa bội trân / thợ bánh\nboitran@example.org',
      '• [NAME] / thợ bánh\n[EMAIL]',
    ],
    [
      'below a CSV header',
      'last_name,first_name,age\nOkwu,Netta,31',
      'last_name,first_name,age\n[NAME],[NAME],31',
    ],
    ['when line ends were lost', 'Họ tên: Khổng Minh LuânGiới tính: Nam', 'Họ tên: [NAME]Giới tính: Nam'],
    ['when wrapped after a particle', 'Marijke van der\nHoevenaar\nEngineer', '[NAME]\nEngineer'],
    ['without spaces', 'CV NguyenThiLanAnh 2026', 'CV [NAME] 2026'],
    ['after an equals sign', 'name = "Dmitri Vasylenko"', 'name = "[NAME]"'],
    ['between HTML tags', '<h1>Zoltan Fekete</h1><p>Welder</p>', '<h1>[NAME]</h1><p>Welder</p>'],
    [
      'after a role that ends like a landmark',
      'Bếp trưởng Đoàn Ngọc Thạch có 15 năm.',
      'Bếp trưởng [NAME] có 15 năm.',
    ],
    ['with a job word as the family name', 'Helen Carpenter\nDental Nurse', '[NAME]\nDental Nurse'],
    [
      'with no cue, near the top',
      'Why hire Tevita Fonua? Ten years on cranes.',
      'Why hire [NAME]? Ten years on cranes.',
    ],
    [
      'with no cue, as the signature',
      'Skills\nPower Query\n— Efua Sutherland',
      'Skills\nPower Query\n— [NAME]',
    ],
  ])('%s', (_, text, expected) => {
    expect(maskText(text, 'cv')).toBe(expected);
  });
});

describe('a contact in a job description is masked', () => {
  test.each([
    [
      'in brackets after an e-mail',
      'Write to jobs@example.com (Oksana Hrytsenko)',
      'Write to [EMAIL] ([NAME])',
    ],
    ['before a phone label', 'Questions? Mbali Dlamini tel 082 555 0123', 'Questions? [NAME] tel [PHONE]'],
    ['after a greeting', 'Hi Caoimhe,\nI saw your profile.', 'Hi [NAME],\nI saw your profile.'],
    [
      'in full when one word is known',
      'Ask for Bronwen, or see Bronwen Pryce today.',
      'Ask for [NAME], or see [NAME] today.',
    ],
    [
      'in a list with roles',
      'Panel: Ifeoma Nwosu (Chair), Gwil Prydderch (HR)',
      'Panel: [NAME] (Chair), [NAME] (HR)',
    ],
  ])('%s', (_, text, expected) => {
    expect(maskText(text, 'jd')).toBe(expected);
  });
});

test('a postal block with no house number is masked up to the name above it', () => {
  expect(maskText('Hope Winter\nThe Old Forge\nShropshire\nSY7 9ZQ', 'cv')).toBe('[NAME]\n[ADDRESS]');
});

test('a heading in capitals above an address is not read as a unit number', () => {
  expect(maskText('NƠI NHẬN THƯ\n12 Lê Lợi, Quận 1', 'jd')).toBe('NƠI NHẬN THƯ\n[ADDRESS]');
});

describe('an address inside a line is masked', () => {
  test.each([
    [
      'up to a lower-case postcode',
      'staying at flat 9, 152 brindle road, walsall ws2 8zq so near',
      'staying at [ADDRESS] so near',
    ],
    [
      'by its house number and postcode',
      'Post goes via Bjerkelundsveien 12B, 0576 Oslo weekly.',
      'Post goes via [ADDRESS] weekly.',
    ],
    [
      'from its label to the next heading',
      'Paralegal Address Rua Augusta, 742, ap. 31 Experience 2019',
      'Paralegal Address [ADDRESS] Experience 2019',
    ],
  ])('%s', (_, text, expected) => {
    expect(maskText(text, 'jd')).toBe(expected);
  });
});

describe('an unknown name is masked', () => {
  test.each([
    ['after a Vietnamese greeting', 'Chào bạn Pờ Hu Tư,', 'Chào bạn [NAME],'],
    ['in lower case after a greeting', 'hey xochitl, got a sec', 'hey [NAME], got a sec'],
    ['in a lower-case self-introduction', "hi, i'm wynn tallowby and i draw", "hi, i'm [NAME] and i draw"],
    ['in lower case after a sign-off', 'take care,\nwynn tallowby', 'take care,\n[NAME]'],
    ['after an abbreviated kin title', '0936 111 470 (c. Nhạn)', '[PHONE] (c. [NAME])'],
    ['with a Central Highlands prefix', "hỏi cô H'Rin Êban nhé", 'hỏi cô [NAME] nhé'],
    ['after a qualified key', 'candidate.family = Morikawa', 'candidate.family = [NAME]'],
    ['after a label that ends in "(s)"', 'Given name(s) ZALEWSKA, Bogna', 'Given name(s) [NAME]'],
    ['with the particles of a citation', 'Dr Els ter Veld\nVeld, E. ter (2020)', 'Dr [NAME]\n[NAME] (2020)'],
  ])('%s', (_, text, expected) => {
    expect(maskText(text, 'jd')).toBe(expected);
  });
});

test("a handle is masked after a network's short name", () => {
  expect(maskText('Skills\ninsta @inkpot', 'cv')).toBe('Skills\ninsta @[NAME]');
});

test.each([
  'Chào hàng, báo giá',
  'Chào Mọi Người!',
  "hi, i'm hardworking and i drive",
  'Company name (if any): Acme',
  'Job code\t0420-118-2026',
  'Charles Schwab | Posting 7305551962',
  'Tên sản phẩm: Thạch Sanh Phiêu Lưu Ký',
  '2022 - nay: Kế toán trưởng, Gốm sứ Lê Minh Long',
  'rolled out to 40 stores across Scotland',
  'quản lý bán hàng tại 12 tỉnh miền Tây',
  "i'm really keen to start",
])('%j is not masked', (line) => {
  const text = `EXPERIENCE\nAnalyst\n${line}`;
  expect(maskText(text, 'jd')).toBe(text);
});
