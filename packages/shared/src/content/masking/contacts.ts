import { wordList } from './wordList';

/** Words after which a number is a phone, whatever its format. */
export const PHONE_LABELS = wordList(`
  phone, telephone, tel, ph, mobile, mob, cell, cellphone, landline, hotline, fax, hp, contact, direct line
  call, call me, call us, ring, text, txt, dial, reach me, sms, whatsapp, zalo, viber, telegram, wechat
  điện thoại, đt, sđt, đtdđ, dđ, di động, máy bàn, số máy, liên hệ, liên lạc, lh, gọi, qua số
`);

/** Words after which a number is a code, even one that is shaped like a phone. */
export const CODE_LABELS = wordList(`
  id, ref, reference, requisition, req, code, isbn, issn, doi, orcid, patent, licence, license
  registration, certificate, credential, membership, account, invoice, order, serial, company number
  abn, acn, ein, npi, vat, tax
  mã, mã số, mã tin, mst, mã số thuế, mssv, mã sinh viên, số doanh nghiệp, đkkd, gpkd, cmnd, cccd, căn cước
  công dân, tài khoản, stk, hợp đồng, chứng chỉ, giấy phép, số hiệu, bhxh
  policy, tender, reg, cert, quyết định
`);

/** After these, a number is a code however it is grouped. */
export const JOB_CODE_LABELS = wordList(`
  job code, job id, job ref, job reference, posting, requisition, our ref, mã tin, mã vị trí, mã hồ sơ
`);

export const DIGIT_WORDS = wordList(`
  zero, oh, one, two, three, four, five, six, seven, eight, nine, double
  không, một, hai, ba, bốn, tư, năm, sáu, bảy, tám, chín
`);

export const CURRENCIES = wordList(`
  vnđ, đồng, triệu, tỷ, usd, eur, gbp, aud, cad, nzd, sgd, inr, jpy
`);

/** Hosts that tell "name at gmail.com" from "worked at booking.com". */
export const MAIL_HOSTS = wordList(`
  gmail, googlemail, yahoo, outlook, hotmail, live, icloud, proton, protonmail, aol, mail, email
`);

/** Endings that show an address is whole, so that the next line is no part of it. */
export const DOMAIN_ENDINGS = wordList(`
  com, org, net, edu, gov, info, biz, io, dev, app, ai, me, co, vn, uk, us, au, nz, ca, ie, sg, in, za, de, fr
`);

/** Sites where what follows the host is somebody's profile. */
export const PROFILE_SITES = wordList(`
  linkedin, github, gitlab, facebook, fb, instagram, twitter, x, tiktok, behance, dribbble, medium, kaggle
  skype, telegram, artstation, vimeo, youtube, soundcloud, ig, insta, threads, bluesky, bsky, mastodon, tele
  discord, snapchat, twitch, pinterest, flickr, wechat, wechat id, line id, skype id, kakaotalk
`);
