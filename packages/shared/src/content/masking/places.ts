import { wordList } from './wordList';

/** What follows one of these labels is an address, whatever it looks like. */
export const ADDRESS_LABELS = wordList(`
  address, addr, residence, hometown, home town, domicile, street, suburb, postcode, post code, postal code
  zip code, địa chỉ, đ/c, đc, nơi ở, chỗ ở, thường trú, tạm trú, cư trú, hộ khẩu, hktt, quê quán
  nguyên quán, trú quán, correspondence
`);

/** After these, a district and a city are enough to count as an address. */
export const HOME_CUES = wordList(`
  location, home, live at, live in, lives at, living at, living in, reside at, residing at, based at
  sống tại, sống ở, trú tại, ngụ tại, ở tại, hiện ở, hiện ở tại, đang ở, đang ở tại, nhà ở
  home is, staying at, stay at, ở trọ, nhà tại, nhà riêng
`);

/** After these, a house number and any two names are enough. */
export const PLACE_CUES = wordList(`
  at, office, venue, location, tại, ở, về, đến, ghé, tới, cơ sở, cs1, cs2, cs3, địa điểm, làm việc, văn phòng, trụ sở
`);

/** Their full stop ends no sentence. */
export const ABBREVIATIONS = wordList(`
  p, q, tp, tx, tt, kp, kdc, kcn, cc, ql, apt, ste, no, co, mt, dist, brgy, bldg, blk, opp, jl, ul
`);

export const ALLEYS = wordList(`ngõ, ngách, hẻm, kiệt, số nhà`);

/** A code such as LK12-08 before one of these is a house or a flat. */
export const HOUSING_ESTATES = wordList(`khu đô thị, kđt, khu dân cư, kdc, chung cư, cư xá, khu tập thể`);

export const STREET_TYPES = wordList(`
  street, st, road, rd, avenue, ave, av, boulevard, blvd, lane, ln, drive, dr, court, ct, crescent, cres
  close, way, walk, row, terrace, tce, place, pl, parade, pde, square, sq, gardens, grove, mews, circle, cir
  highway, hwy, parkway, pkwy, trail, loop, circuit, esplanade, quay, wharf, rise, hill, green, view, vale
  alley, wynd, brae, gate, heights, ridge, pike, cove, crossing, path, yard, broadway, plaza, marg, nagar
`);

/** Street types that stand before the street's name. */
export const STREET_PREFIXES = wordList(`
  đường, phố, đại lộ, quốc lộ, tỉnh lộ, ngõ, ngách, hẻm, kiệt
  rue, avenue, boulevard, chemin, calle, avenida, carrer, rua, viale, jalan, lorong, heol y, heol, ffordd
`);

/** Followed by a number or a letter: "Flat 2", "Lô C14". */
export const UNITS = wordList(`
  flat, unit, apt, apartment, suite, ste, room, floor, level, block, blk, lot, plot, house, villa, shop, no
  alley, lane, số, số nhà, sn, nhà, căn, căn hộ, phòng, tầng, lầu, lô, tòa, dãy, tổ, đội, khối, khu, kp, km, app
  apto, piso
  kiot, ki ốt, sạp, biệt thự, liền kề, shophouse, door no, flat no, house no, plot no, stand, erf
`);

/** Followed by a name, and smaller than a district. */
export const LOCALITY_PREFIXES = wordList(`
  tòa, tòa nhà, chung cư, cư xá, tập thể, khu tập thể, ký túc xá, ktx, khu đô thị, kđt, khu dân cư, kdc
  khu phố, tổ dân phố, tdp, thôn, ấp, xóm, bản, buôn, khóm, phường, xã, thị trấn
`);

/** Follow a name, and are smaller than a district. */
export const LOCALITY_SUFFIXES = wordList(`
  house, cottage, farm, lodge, building, tower, towers, apartment, apartments, residence, residency
  mansions, estate, colony, hamlet, village, commune, ward
`);

export const DISTRICT_PREFIXES = wordList(`quận, huyện, thị xã, thành phố, tỉnh, tp, tx, district, county`);
export const DISTRICT_SUFFIXES = wordList(`district, dist, city, town, province, county`);

/** Other words that are written in lower case inside an address. */
export const ADDRESS_JOINERS = wordList(`
  khu công nghiệp, khu chế xuất, khu công nghệ cao, khu vực, bis, upon, de, del, des, du, la, das, dos, dei
  della
  y
`);

export const REGIONS = wordList(`
  Hà Nội, Hanoi, HN, Hồ Chí Minh, HCM, HCMC, TPHCM, Sài Gòn, Saigon, Hải Phòng, Đà Nẵng, Danang, Cần Thơ, Huế
  An Giang, Bà Rịa, Vũng Tàu, Bắc Giang, Bắc Kạn, Bạc Liêu, Bắc Ninh, Bến Tre, Bình Định, Bình Dương
  Bình Phước, Bình Thuận, Cà Mau, Cao Bằng, Đắk Lắk, Đắk Nông, Điện Biên, Đồng Nai, Đồng Tháp, Gia Lai
  Hà Giang, Hà Nam, Hà Tĩnh, Hải Dương, Hậu Giang, Hòa Bình, Hưng Yên, Khánh Hòa, Kiên Giang, Kon Tum
  Lai Châu, Lâm Đồng, Lạng Sơn, Lào Cai, Long An, Nam Định, Nghệ An, Ninh Bình, Ninh Thuận, Phú Thọ, Phú Yên
  Quảng Bình, Quảng Nam, Quảng Ngãi, Quảng Ninh, Quảng Trị, Sóc Trăng, Sơn La, Tây Ninh, Thái Bình
  Thái Nguyên, Thanh Hóa, Tiền Giang, Trà Vinh, Tuyên Quang, Vĩnh Long, Vĩnh Phúc, Yên Bái
  Thủ Đức, Biên Hòa, Nha Trang, Đà Lạt, Quy Nhơn, Hạ Long, Hội An, Buôn Ma Thuột, Dĩ An, Thủ Dầu Một, Phú Quốc
  Phan Thiết, Ba Đình, Hoàn Kiếm, Đống Đa, Cầu Giấy, Thanh Xuân, Hai Bà Trưng, Hà Đông, Long Biên, Tây Hồ
  Từ Liêm, Bình Thạnh, Gò Vấp, Phú Nhuận, Tân Bình, Tân Phú, Bình Tân, Nhà Bè, Hóc Môn, Bình Chánh, Củ Chi, Cần Giờ
  Đông Anh, Sóc Sơn, Mê Linh, Đan Phượng, Thạch Thất, Chương Mỹ, Thường Tín, Sơn Trà, Ngũ Hành Sơn, Liên Chiểu
  Ninh Kiều, Cái Răng, Bến Cát, Tân Uyên, Nhơn Trạch, Trảng Bom, Bến Lức, Cam Ranh, Mỹ Tho, Rạch Giá, Pleiku
  Việt Nam, Vietnam, UK, United Kingdom, England, Scotland, Wales, Ireland, USA, United States, Canada
  Australia, New Zealand, NZ, Singapore, India, Malaysia, Philippines, South Africa, Nigeria, Kenya, Hong Kong
  Japan, Korea, Germany, France, Spain, Italy, Netherlands, UAE
  London, Manchester, Birmingham, Leeds, Liverpool, Bristol, Sheffield, Newcastle, Nottingham, Glasgow
  Edinburgh, Cardiff, Belfast, Yorkshire, Dublin, Cork, Galway, Limerick
  New York, Los Angeles, San Francisco, San Diego, Chicago, Boston, Seattle, California, Texas, Florida
  Illinois, Ohio, Oregon, Colorado, Arizona, Michigan, Massachusetts, Pennsylvania, New Jersey, Carolina
  Toronto, Vancouver, Montreal, Ottawa, Calgary, Ontario, Quebec, Alberta, British Columbia
  Sydney, Melbourne, Brisbane, Perth, Adelaide, Canberra, Queensland, New South Wales, Tasmania
  Auckland, Wellington, Christchurch, Mumbai, Delhi, Bengaluru, Bangalore, Chennai, Hyderabad, Pune, Kolkata
  Kuala Lumpur, Manila, Cape Town, Johannesburg, Lagos, Nairobi, Dubai, Tokyo, Osaka, Seoul, Berlin, Paris
`);

/** The states and provinces of the United States, Canada and Australia. */
export const STATE_CODES = wordList(`
  AL, AK, AZ, AR, CA, CO, CT, DC, DE, FL, GA, HI, ID, IL, IN, IA, KS, KY, LA, ME, MD, MA, MI, MN, MS, MO, MT
  NE, NV, NH, NJ, NM, NY, NC, ND, OH, OK, OR, PA, RI, SC, SD, TN, TX, UT, VT, VA, WA, WV, WI, WY
  AB, BC, MB, NB, NL, NS, ON, PE, QC, SK, ACT, NSW, NT, QLD, SA, TAS, VIC
`);
