import { wordList } from './wordList';

/** Headings that may stand above the writer's name. */
export const TOP_HEADINGS = wordList(`
  curriculum, vitae, cv, resume, cover, letter, application, personal, details, information, info, contact
  contacts, confidential, portfolio, candidate, applicant
  sơ yếu, lý lịch, hồ sơ, ứng viên, ứng tuyển, xin việc, đơn xin, thông tin, cá nhân, liên hệ, liên lạc
  tự thuật, chủ nghĩa, khoa học, trích ngang, xã hội, kính gửi, tờ khai, tìm việc, dự tuyển, năng lực
`);

/** It heads Vietnamese forms and letters. */
export const MOTTO = wordList(`cộng hòa, độc lập, tự do, hạnh phúc`);

export const REFEREE_HEADINGS = wordList(`
  reference, references, referee, referees, tham chiếu, tham khảo, người giới thiệu, người xác nhận, gia đình
`);

export const SECTION_HEADINGS = wordList(`
  profile, summary, objective, about, experience, employment, history, career, education, qualifications
  skills, competencies, expertise, strengths, tools, languages, projects, certificates, certifications
  awards, achievements, publications, interests, hobbies, activities, volunteering, responsibilities
  requirements, benefits, duties, overview, mục tiêu, tóm tắt, giới thiệu, kinh nghiệm, quá trình, học tập
  học vấn, trình độ, bằng cấp, kỹ năng, ngoại ngữ, ngôn ngữ, tin học, dự án, chứng chỉ, giải thưởng
  thành tích, hoạt động, sở thích, tác phẩm, mô tả, yêu cầu, quyền lợi
`);

/** Labels of more than one word, which end the value before them on a shared line. */
export const FIELD_LABELS = wordList(`
  date of birth, place of birth, marital status, email address, phone number, mobile number, home address
  full name, first name, last name, job title
  ngày sinh, năm sinh, sinh ngày, sinh năm, nơi sinh, giới tính, dân tộc, tôn giáo, quốc tịch, nghề nghiệp
  chức vụ, chức danh, vị trí, điện thoại, số điện thoại, di động, thư điện tử, địa chỉ, quê quán, họ tên
  họ và tên, liên hệ, người liên hệ, quan hệ, hạn nộp, mức lương
`);

export const JOB_WORDS = wordList(`
  accountant, actuary, adjuster, admin, administrator, adviser, advisor, agent, aide, analyst, animator
  apprentice, architect, artist, assistant, associate, attendant, attorney, auditor, barista, bartender
  bookkeeper, broker, builder, buyer, captain, caregiver, carer, carpenter, cashier, ceo, cfo, chair, chef
  chief, cleaner, clerk, coach, consultant, controller, coo, coordinator, copywriter, counsel, counsellor
  counselor, crew, cto, curator, dentist, deputy, designer, developer, dietitian, director, dispatcher
  driver, editor, educator, electrician, engineer, estimator, executive, expert, fellow, firefighter, fitter
  foreman, founder, freelance, freelancer, fresher, gardener, generalist, graduate, guard, hairdresser
  handler, head, headteacher, housekeeper, hr, illustrator, inspector, installer, instructor, intern
  interpreter, journalist, junior, laborer, labourer, lawyer, lead, leader, lecturer, librarian, manager
  marketer, mechanic, merchandiser, midwife, nanny, nurse, officer, operative, operator, owner, paralegal
  paramedic, partner, pharmacist, photographer, physician, pilot, planner, plumber, practitioner, president
  principal, producer, professional, professor, programmer, radiographer, receptionist, recruiter, registrar
  representative, researcher, scientist, secretary, senior, solicitor, sommelier, specialist, staff
  strategist, student, superintendent, supervisor, surgeon, surveyor, teacher, technician, tester, therapist
  trainee, trainer, translator, tutor, underwriter, veterinarian, volunteer, vp, waiter, waitress, welder
  worker, writer, nhân viên, chuyên viên, chuyên gia, kỹ sư, kỹ thuật, giám đốc, quản lý, quản trị, quản đốc
  trưởng phòng, phó phòng, trưởng nhóm, trưởng khoa, trưởng ban, trưởng ca, tổ trưởng, bộ phận, hiệu trưởng
  chủ tịch, giám sát, trợ lý, thư ký, kế toán, kiểm toán, lập trình, thiết kế, kiến trúc, giáo viên
  giảng viên, gia sư, sinh viên, thực tập, cử nhân, bác sĩ, dược sĩ, điều dưỡng, luật sư, lễ tân, thu ngân
  lái xe, tài xế, đầu bếp, bếp trưởng, bếp phó, pha chế, phục vụ, bảo vệ, thủ kho, công nhân, biên tập
  biên dịch, phiên dịch, tư vấn, tổng giám đốc, cán bộ, chủ nhiệm, hướng dẫn, giao dịch, điều phối, cộng tác
  chỉ huy, huấn luyện, phóng viên, cố vấn, thuyền trưởng, thuyền phó, hộ lý, tạp vụ, giúp việc, actor, actress
  kế toán trưởng, cửa hàng trưởng, chỉ huy trưởng, đội trưởng, ca trưởng, học viên, kỹ thuật viên
  phó giám đốc, phó tổng giám, phó chủ tịch, phó hiệu trưởng, dẫn chương trình
`);

/** These open a job title: "Forklift Operator". */
export const JOB_MODIFIERS = wordList(`
  bilingual, cabin, charge, claims, compliance, embedded, experienced, export, facilities, forklift, front
  hydraulic, industrial, interior, internal, licensed, maintenance, procurement, qualified, security, site
  structural, video
`);

/** The name of an employer or a school ends with one of these. */
export const ORGANISATION_SUFFIXES = wordList(`
  academy, agency, airlines, airport, airways, associates, association, award, bakery, bank, brothers, cafe
  capital, center, centre, charity, clinic, coffee, college, company, construction, consulting, corp
  corporation, council, department, electronics, enterprises, fellowship, foods, foundation, freight
  gallery, gmbh, group, holdings, hospital, hotel, hotels, inc, industries, institute, insurance, jsc, labs
  library, limited, llc, llp, logistics, ltd, manufacturing, media, memorial, motors, museum, office
  partners, pharmacy, plc, polytechnic, prize, properties, pte, pty, recruitment, resort, restaurant
  scholarship, school, services, society, software, solicitors, solutions, sons, staffing, store, stores
  studio, studios, systems, team, technologies, theatre, trading, trucking, trust, university, ventures
  universiti, universitat, universite, universidad, institut, bursary, cup, festival, fund, marathon, medal, week
  primary, secondary, elementary, kitchen, salon, dental, surgery, homecare, garage, plumbing, catering
  farms, games, press, garment, method, search, technique, architects
`);

/** These end the name of a business too, but a street or a house may bear them: "The Old Dairy". */
export const TRADE_SUFFIXES = wordList(`
  aerospace, automotive, brewery, builders, collegiate, contracting, contractors, couriers, dairy, electrical
  engineering, estates, finance, financial, furniture, grammar, haulage, healthcare, homes, hospice, infirmary
  international, investments, joinery, laboratories, landscaping, mining, nursery, orchestra, pharmaceuticals
  productions, publishing, realty, restaurants, retail, roofing, shipping, supermarket, textiles, transport
  bridge, expressway, mall, stadium, wines, winery
`);

/** What is named after one of these is a body or a landmark, even when it bears a person's name. */
export const ORGANISATION_PREFIXES = wordList(`
  clb, ctcp, cty, thcs, thpt, tnhh, ubnd, công ty, cổ phần, tập đoàn, doanh nghiệp, chi nhánh, ngân hàng
  đại học, đh, cao đẳng, học viện, trung cấp, trường tiểu học, trường mầm non, trung tâm, bệnh viện, phòng khám, nha khoa
  nhà thuốc, nhà hàng, khách sạn, cửa hàng, siêu thị, nhà sách, nhà máy, xí nghiệp, hợp tác xã, thương hiệu
  học bổng, giải thưởng, cuộc thi, câu lạc bộ, công trình, dự án, công viên, sân bay, bảo hiểm, chứng khoán
  phân phối, bảo tàng, nhà hát, điện máy, nhà xuất bản, nxb, tạp chí, tòa soạn, khu nghỉ dưỡng, khu du lịch
  thẩm mỹ viện, nhà xe, tiệm vàng, nông trường
  cà phê, tiệm bánh, quán ăn, trà sữa, nội thất, vận tải, địa ốc, bất động sản, dệt may, xưởng may, salon
  htx, đại lý, văn phòng luật, khu di tích, hộ kinh doanh, phòng công chứng, phòng tập, gara
`);

/** With a capital and no job title before it, a trade opens the name of a business: "Cơ khí Ngô Gia Tự". */
export const TRADES = wordList(`
  anh ngữ, bánh kẹo, bao bì, cao su, chuyển phát, cơ điện, cơ khí, công nghệ, đầu tư, dịch vụ, điện lạnh
  điện tử, đồ gỗ, du lịch, dược, dược phẩm, gạch men, giao hàng, giao nhận, giáo dục, giày da, gốm sứ, hải sản
  hóa chất, in ấn, kho vận, logistics, lữ hành, may mặc, mỹ nghệ, nhôm kính, nhựa, nông sản, ô tô, quảng cáo
  sản xuất, spa, taxi, thép, thời trang, thực phẩm, thương mại, thủy sản, trang sức, truyền thông, vàng bạc
  vật liệu, viễn thông, xăng dầu, xây dựng, xây lắp, xe khách, xe máy, nhập khẩu, tiếp vận, đóng tàu
  mầm non, tiểu học, xi măng, nhà thi đấu, giải báo chí
`);

/** Large employers and recruitment agencies whose whole name is a person's. */
export const EPONYMOUS_EMPLOYERS = wordList(`
  Michael Page, Robert Half, Robert Walters, Harvey Nash, Nigel Frank, Oliver James, Alexander Mann
  John Lewis, Ted Baker, Paul Smith, Ralph Lauren, Hugo Boss, Michael Kors, Louis Vuitton, Kate Spade
  Oliver Wyman, Charles Schwab, Edward Jones, Raymond James, John Hancock, John Deere, Philip Morris
  Thomas Cook, William Hill, Tim Hortons, David Jones, David Lloyd, Harvey Norman, John Holland, James Hardie
  Alexander Forbes, Ashok Leyland, Calvin Klein, Eddie Stobart, Fred Meyer, Grant Thornton, Laura Ashley
  Robert Bosch, Julius Baer, Nguyễn Kim, Trần Anh, Phan Vũ, Hoàng Anh Gia Lai, Mai Linh, Lê Bảo Minh
`);

/** Right before a name, these make it a place or a thing. */
export const LANDMARKS = wordList(`
  the, saint, st, st., trường, cầu, đường, phố, phường, quận, cảng, quỹ, kcn, giải, viện, xưởng, chuyên
  hầm chui, cao tốc, đại lộ, chung cư, tòa nhà
`);

export const ORGANISATION_LABELS = wordList(`
  employer, company, client, school, organisation, organization, công ty, đơn vị, trường
  product, project, brand, vessel, firm, agency, university, sản phẩm, dự án, thương hiệu, khách hàng
  cơ quan, nơi công tác, chủ đầu tư, đối tác
`);

/** Words that carry a sentence on, and so end a name or an address typed in lower case. */
export const SENTENCE_WORDS = wordList(`
  and, but, or, in, on, at, for, from, with, by, if, as, is, was, has, have, will, would
  who, which, where, when, here, i, i'm, im, my, near, since, after, before, until, looking, thanks, please, pls
  hoặc, và, với, nhé, ạ, xin, muốn, năm nay, hiện tại, hiện đang, đang tìm, cần tìm, tìm việc, quê, sn, tuổi, sđt, lh, gặp, gọi, ở
`);

/** These fill a name's position after a greeting or "I'm": "Hi everyone", "hi, i'm new". */
export const NON_NAME_WORDS = wordList(`
  all, everyone, everybody, there, folks, guys, friends, colleagues, sir, sirs, parents, both, again, world
  mate, the, very, just, also, still, now, quite, new, keen, good, happy, glad, sorry, ready, free, urgent
  american, australian, british, canadian, filipino, french, german, indian, irish, malaysian
  mọi người, cả nhà, các bạn, các anh, các chị, các em, anh chị, anh em, chị em, quý vị, quý khách, quý anh
  buổi sáng, buổi chiều, buổi tối, tạm biệt, năm mới, ngày mới, shop, ad
`);

/** Letters after a name. */
export const CREDENTIALS = wordList(`phd, mba, msc, bsc, cpa, cfa, acca, aca, ceng, cipd, pmp, rn, bsn, esq`);

/** Fields of work, tools and other words that are often capitalised and are nobody's name. */
export const OTHER_WORDS = wordList(`
  pm, clients, customers, patients, suppliers, targets, users
  abap, autocad, azure, bim, cnc, crm, devops, erp, fico, fmcg, fullstack, hgv, hse, hvac, ios, mep, oracle
  php, qc, sap
  anytime, daytime, direct, evening, evenings, fax, home, landline, main, preferred, switchboard, weekends
  account, accounting, accounts, address, adobe, age, analysis, analytics, and, android, apache, apply, at
  audit, available, aws, bachelor, backend, banking, birth, brand, budget, business, call, care, careers
  cell, certified, chartered, chinese, citizen, civil, client, clinical, cloud, commercial, community
  computer, content, contract, control, corporate, creative, current, customer, data, date, dear, december
  degree, delivery, design, digital, diploma, dob, e-mail, electrical, email, energy, engineering, english
  event, events, excel, facebook, february, female, figma, finance, financial, first, for, friday, frontend
  gender, general, github, global, google, gpa, graphic, health, healthcare, hiring, hotline, human, hybrid
  ielts, in, instagram, international, is, it, january, japanese, java, javascript, job, jobs, july, last
  learning, legal, linkedin, location, machine, madam, mail, male, marketing, master, me, mechanical
  medical, microsoft, mobile, monday, name, national, network, not, november, nursing, october, of, on
  onsite, or, our, outlook, payroll, people, permanent, phone, photoshop, planning, please, position
  powerpoint, present, primary, problem, process, product, program, programme, project, public, python, qa
  react, regional, registered, remote, request, research, resources, retail, risk, role, safety, salary
  sales, salesforce, saturday, science, september, service, sex, skype, slack, social, spanish, mandarin
  korean, sql, stack, strategy, success, sunday, supply, support, talent, teaching, teams, tech, technical
  tel, telegram, telephone, testing, text, thursday, time, toeic, training, transport, tuesday, ui, us, ux
  vacancy, viber, vietnamese, warehouse, we, web, website, wednesday, whatsapp, with, word, work, writing
  you, your, zalo, sđt, đt, phân tích, phạm vi, trình bày, đo lường, lễ hội, nguyên tắc, nguyên liệu
  đăng ký, đảng cộng sản, đoàn thanh niên, kinh doanh, bán hàng, nhân sự, hành chính, tài chính, tuyển dụng
  đào tạo, khách hàng, phần mềm, dữ liệu, đồ họa, cơ khí, xây dựng, sản xuất, công nghệ, công việc, làm việc
  kinh tế, thương mại, dịch vụ, vận hành, vận tải, truyền thông, chất lượng, du lịch, giao tiếp, đàm phán
  tổ chức, văn phòng, tiếng anh, tiếng nhật, tiếng trung, tiếng hàn, lao động, thời gian, địa điểm, thu nhập
  độc thân, trân trọng, cảm ơn, mầm non, tiểu học, an toàn
  employer, europass, online, residence, slide, subject, report, hello, hey, cập nhật, i'm, i've, meet, ask
  wechat, line id
`);
