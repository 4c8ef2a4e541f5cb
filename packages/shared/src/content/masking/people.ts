import { wordList } from './wordList';

/** Vietnamese family names that are rarely anything else, so they mark a name even inside a sentence. */
export const COMMON_FAMILY_NAMES = wordList(`
  Nguyễn, Trần, Lê, Phạm, Hoàng, Huỳnh, Phan, Vũ, Võ, Đặng, Bùi, Đỗ, Ngô, Trịnh
`);

/** The first line is Chinese and Korean names that are spelled like Vietnamese syllables. */
export const OTHER_FAMILY_NAMES = wordList(`
  Chan, Chen, Cheng, Cheung, Choi, Chong, Chua, Huang, Kang, Leung, Li, Lim, Lin, Liu, Ong, Tan, Teo
  Hồ, Dương, Lý, Đinh, Đoàn, Trương, Lâm, Mai, Đào, Cao, Hà, Lưu, Lương, Thái, Châu, Chu, Tạ, Phùng, Tô
  Vương, Quách, Kiều, Tôn, Tống, Triệu, La, Lã, Lại, Lò, Lư, Lữ, Lục, Mạc, Mã, Nông, Nghiêm, Ninh, Phí, Thân
  Thạch, Tăng, Từ, Văn, Vi, Đàm, Đậu, Đồng, Diệp, Giang, Hứa, Khổng, Khúc, Khuất, Kim, Liêu, Âu, Bạch, Bế
  Cù, Chung, Giáp, Hàn, Sầm, Sơn, Thiều, Tiêu, Uông, Vàng, Giàng, Biện, Bành, Cấn
  Chử, Danh, Doãn, Dư, Hạ, Kha, Khương, Lăng, Lều, Lỗ, Mạch, Ngụy, Nhâm, Nhữ, Ôn, Thẩm, Trà, Trầm, Vưu
  Lèo, Siu, Sùng
`);

/** Clan names and name prefixes of the Central Highlands, which are not spelled like Vietnamese syllables. */
export const HIGHLAND_NAMES = wordList(`
  Niê, Êban, Mlô, Byă, Kđăm, Ayun, Ktul, Knul, Adrơng, Ksor, Kpă, Rcom, Rmah, Rơchâm, Rahlan, Amí, Alăng
  Bhling, Zơrâm, Katơr, Chamaléa, Krajan, Cil
`);

/** Common Vietnamese middle and given names, for when the family name is rare or left out. */
export const VIETNAMESE_GIVEN_NAMES = wordList(`
  An, Anh, Bách, Bảo, Bích, Bình, Cẩm, Châu, Chi, Chiến, Công, Cúc, Cường, Đăng, Đạt, Diễm, Diệp, Diệu, Đình
  Đức, Dũng, Dương, Duy, Duyên, Gia, Giang, Hà, Hải, Hân, Hằng, Hạnh, Hào, Hậu, Hiền, Hiệp, Hiếu, Hoa, Hoài
  Hoàng, Hồng, Huệ, Hùng, Hương, Hữu, Huy, Huyền, Khải, Khang, Khánh, Khoa, Khôi, Khuê, Kiên, Kiệt, Kiều, Kim
  Lâm, Lan, Liên, Linh, Loan, Lộc, Long, Luân, Ly, Mai, Mạnh, Minh, My, Nam, Nga, Ngân, Nghi, Nghĩa, Ngọc
  Nguyên, Nguyệt, Nhã, Nhân, Nhật, Nhi, Như, Nhung, Oanh, Phát, Phong, Phú, Phúc, Phước, Phương, Quân, Quang
  Quốc, Quý, Quyên, Quỳnh, Sang, Sơn, Tài, Tâm, Tân, Thái, Thắng, Thanh, Thảo, Thế, Thị, Thiện, Thịnh, Thu
  Thuận, Thương, Thùy, Tiến, Toàn, Trâm, Trân, Trang, Trí, Trinh, Trọng, Trúc, Trung, Trường, Tú, Tuấn, Tùng
  Tuyền, Tuyết, Uyên, Văn, Việt, Vinh, Vũ, Vy, Xuân, Yến
  Ái, Bá, Cảnh, Chính, Đại, Danh, Đào, Doanh, Đông, Gấm, Hợp, Huấn, Khiêm, Lệ, Liễu, Lợi, Lực, Luyến, Nương
  Phi, Phụng, Quyết, Sinh, Sương, Sỹ, Thạch, Thắm, Thơ, Thoa, Thông, Thục, Tín, Tình, Triết, Tuệ, Tường, Vi
  Vượng
`);

/** After any other syllable, a capitalised "Thi" is the middle name Thị. */
export const WORDS_BEFORE_THI = wordList(`
  siêu, đô, tiếp, giám, hiển, chỉ, kỳ, cuộc, hội, đề, dự, luyện, thực, khả, đội, thợ, chấm, điểm, viên
`);

/** Common given names. They back up a layout that suggests a name, and are never enough alone. */
export const GIVEN_NAMES = wordList(`
  Aaron, Abdul, Abigail, Adam, Aditi, Aditya, Adrian, Agnes, Ahmed, Aidan, Aisha, Alan, Alastair, Albert
  Alejandro, Alex, Alexander, Alexandra, Ali, Alice, Alicia, Alison, Amanda, Amara, Amelia, Amina, Amir
  Amit, Amy, Ana, Ananya, Anders, Andre, Andrea, Andreas, Andrew, Andy, Angela, Angus, Anil, Anita, Anjali
  Ann, Anna, Anne, Anthony, Antonio, Aoife, Arjun, Arthur, Ashley, Astrid, Barbara, Beatrice, Ben, Benjamin
  Bernard, Beth, Bethany, Bianca, Bill, Bob, Brandon, Brenda, Brendan, Brian, Bridget, Bronwyn, Bruce
  Caitlin, Caleb, Callum, Cameron, Camille, Carl, Carla, Carlos, Carmen, Carol, Caroline, Catherine, Cecilia
  Charles, Charlie, Charlotte, Chinedu, Chloe, Chris, Christina, Christine, Christopher, Ciara, Claire
  Clara, Claudia, Colin, Connor, Craig, Cristina, Curtis, Cynthia, Damian, Dan, Dana, Daniel, Daniela
  Danielle, Darius, Darren, Dave, David, Deborah, Declan, Deepa, Deepak, Denise, Dennis, Derek, Desmond
  Diana, Diane, Diego, Divya, Dmitri, Dominic, Donna, Dorothy, Douglas, Duncan, Dylan, Eduardo, Edward
  Elaine, Eleanor, Elena, Elizabeth, Ella, Ellen, Elliot, Emeka, Emily, Emma, Emmanuel, Eric, Erik, Erin
  Esther, Ethan, Eva, Evelyn, Farah, Fatima, Felix, Fernando, Fiona, Frances, Francesca, Francis, Frank
  Freya, Gabriel, Gabriela, Gareth, Gary, Gavin, Gemma, George, Gerald, Gillian, Giovanni, Giulia, Gloria
  Gordon, Grace, Graham, Greg, Gregory, Hamish, Hana, Hannah, Hans, Harriet, Harry, Hassan, Hazel, Heather
  Hector, Helen, Helena, Henrik, Henry, Hiroshi, Holly, Hugh, Hugo, Ian, Ibrahim, Imogen, Ines, Ingrid
  Irene, Isaac, Isabel, Isabella, Isla, Ivan, Jack, Jacob, Jacqueline, Jake, James, Jamie, Jane, Janet
  Jasmine, Jason, Javier, Jean, Jeff, Jennifer, Jenny, Jeremy, Jerome, Jessica, Jim, Joanna, Joanne, Joao
  Joe, Joel, Johan, John, Jonas, Jonathan, Jordan, Jorge, Jose, Joseph, Josh, Joshua, Joyce, Juan, Judith
  Julia, Julian, Julie, Justin, Karen, Karim, Kate, Katherine, Kathleen, Katie, Keith, Kelly, Ken, Kenji
  Kenneth, Kevin, Kieran, Kimberly, Kirsty, Kofi, Kwame, Kyle, Lachlan, Lakshmi, Lars, Laura, Lauren, Layla
  Leah, Leila, Lena, Leo, Leon, Liam, Lily, Linda, Lisa, Lorraine, Louis, Louise, Luca, Lucas, Lucia, Lucy
  Luis, Luke, Lydia, Maeve, Magnus, Malcolm, Malik, Manuel, Marco, Marcus, Margaret, Maria, Marie, Mark
  Marta, Martha, Martin, Mary, Mateo, Matt, Matteo, Matthew, Maureen, Maya, Meera, Megan, Mei, Melanie
  Melissa, Mia, Michael, Michelle, Miguel, Mike, Miriam, Mohamed, Mohammed, Molly, Monica, Muhammad, Nadia
  Nancy, Naomi, Natalie, Natasha, Nathan, Neha, Neil, Niamh, Nicholas, Nick, Nicola, Nicole, Nigel, Nina
  Noah, Nora, Olga, Oliver, Olivia, Omar, Orla, Oscar, Owen, Pablo, Pamela, Patricia, Patrick, Paul, Paula
  Pedro, Peter, Philip, Philippa, Phoebe, Pierre, Piotr, Pooja, Priya, Rachel, Rafael, Rahul, Raj, Rajesh
  Ravi, Raymond, Rebecca, Renee, Rhys, Ricardo, Richard, Rita, Rob, Robert, Roberto, Roger, Rohan, Ronald
  Rory, Rosa, Rosemary, Ross, Ruth, Ryan, Sally, Sam, Samantha, Samuel, Sandra, Sanjay, Sara, Sarah, Scott
  Sean, Sebastian, Sergio, Shannon, Sharon, Sheila, Simon, Simone, Siobhan, Sofia, Sophia, Sophie, Stefan
  Stella, Stephanie, Stephen, Steve, Steven, Stuart, Sunil, Suresh, Susan, Sven, Sylvia, Tamsin, Tanya, Tara
  Tariq, Teresa, Tessa, Thabo, Theo, Theresa, Thomas, Tim, Timothy, Tina, Tobias, Tom, Tomas, Tomasz, Tony
  Tracy, Trevor, Tyler, Valerie, Vanessa, Veronica, Victor, Victoria, Vikram, Vincent, Walter, Wayne, Wei
  Wendy, William, Yasmin, Yuki, Yusuf, Yvonne, Zachary, Zainab, Zara, Zoe
  Abby, Barb, Becca, Becky, Bev, Brad, Cathy, Deb, Debbie, Doug, Eddie, Ellie, Fred, Geoff, Jackie, Jen, Jess
  Jill, Jimmy, Jo, Jon, Kathy, Larry, Liz, Maggie, Mandy, Meg, Mick, Ollie, Pam, Pete, Phil, Poppy, Rick, Ron
  Rosie, Shane, Steph, Sue, Terry, Todd, Trish, Vicky, Zach
  Ahmad, Arun, Clement, Constance, Felicity, Imran, Logan, Marek, Mason, Ngozi, Noor, Priyanka, Siti, Verity, Walt
`);

/** Everyday words that are a family name after a given name. */
export const OCCUPATIONAL_SURNAMES = wordList(
  `Bridge, Carpenter, Driver, English, Gardener, Head, Nurse, Senior`,
);

/** Written in lower case inside a name. */
export const NAME_PARTICLES = wordList(`
  ap, van, von, der, den, ter, de, del, dela, della, di, da, dos, du, la, le, bin, bint, binti, binte, al, el
  s/o, d/o, a/l, a/p, bte, ibn, das, los, delos, ten, zu, vom
`);

export const TITLES = wordList(`
  Mr, Mrs, Ms, Miss, Mx, Mdm, Sister, Dr, Prof, Professor, Sir, Dame, Rev, Capt, Sgt, ThS, Th.S, TS, PGS, GS
  BS, KS, CKI, CKII, BSCKI, BSCKII, Engr, Atty, Fr, Assoc, Shri, Smt, DS, LS, KTS, NCS, Lt, Col, Cllr, Herr
  Frau, Mme, Sra
  Adv, Pastor, Puan, Datuk, Maj, Cpt, HLV, Mister, Señor, Señora, Monsieur, Madame, Mlle, Encik, Dato, Revd
`);

/** These also open job titles and the names of organisations. */
export const DOUBTFUL_TITLES = wordList(`
  Doctor, Madam, Reverend, Judge, Rabbi, Imam, Sheikh, Councillor, Sergeant, Colonel, Auntie, Ing., Hon.
`);

/** Without accents these are everyday words too ("chỉ", "có"), so they count only before a Vietnamese name. */
export const KIN_TITLES = wordList(`anh, chị, ông, bà, thầy, cô`);

/** More often something else, so they also need a family name, a job title or a contact. */
export const DOUBTFUL_KIN_TITLES = wordList(`
  a, a., c, c., e, e., chú, bác, thím, sếp, em, bạn, bác sĩ, tiến sĩ, thạc sĩ, luật sư
  bé, cháu
`);

/** Words in which the second syllable only looks like a kin title. */
export const FALSE_KIN_TITLES = wordList(`
  tiếng Anh, nước Anh, hình ảnh, nhiếp ảnh, điện ảnh, chứng chỉ, địa chỉ, tiêu chí, tạp chí, báo chí
  tín chỉ, thứ ba, giải ba, quảng bá, phố cổ, sự cố, trẻ em, ghi chú, làm chủ, cấp bậc, miền Bắc, cơ bản
  Nhật Bản, phiên bản, trưởng ban, phòng ban, địa bàn, máy bàn, xuất bản, văn bản, kịch bản, mua bán, ủy ban
  không chỉ, thu chi, máy ảnh, bộ ảnh, chụp ảnh, chỉnh ảnh, sửa ảnh, xử lý ảnh
`);

/** What follows one of these labels is the name of the writer or a parent, or a part of it. */
export const OWN_NAME_LABELS = wordList(`
  name, full name, first name, middle name, last name, given name, given names, family name, surname, forename
  preferred name, legal name, nickname, candidate, candidate name, applicant, applicant name
  name of applicant, signed, signature
  họ và tên, họ & tên, họ tên, họ, tên, tên đệm, tên đầy đủ, tên thường gọi, tên gọi khác, tên tiếng Anh
  bí danh, ứng viên, tên ứng viên, họ tên ứng viên, họ và tên ứng viên, họ và tên khai sinh, tôi tên là
  tên tôi là, tôi tên, tên em là, em tên là, tên lót, chữ lót, họ lót, họ đệm, bút danh, nghệ danh, biệt danh
  tên khai sinh, maiden name, pen name, stage name, forenames, họ tên cha, họ tên bố, họ tên mẹ, họ và tên cha
  họ và tên bố, họ và tên mẹ, chữ đệm và tên, tên thật
  name as in passport, your name, full_name, first_name, last_name, print name, printed name, alias
  name and surname, name of candidate, name of referee, other names, nom, prénom, vorname, nachname
`);

/** These announce a name even with no colon, in the middle of a line. */
export const UNAMBIGUOUS_NAME_LABELS = wordList(
  `full name, first name, last name, surname, given name, given names, family name, họ tên, họ và tên`,
);

/** Labels of forms, which may have no colon. */
export const FORM_LABELS = wordList(
  `candidate, applicant, supervisor, recruiter, referee, contact person, contact name`,
);

/** Labels that are usually followed by a person, but sometimes by a department or a job title. */
export const PERSON_LABELS = wordList(`
  contact, contacts, contact person, contact name, recruiter, manager, supervisor, advisor, mentor
  consultant, hr, pic, referee, referees, reference, references, reports to, reporting to, attn, attention
  fao, posted by, prepared by, from, to, cc, enquiries, inquiries, questions, next of kin, spouse, father
  mother, father's name, mother's name, liên hệ, liên lạc, lh, phụ trách, đầu mối, tham chiếu, tham khảo
  người giới thiệu, hướng dẫn, gvhd, người nhận, nhận hồ sơ, người gửi, người đăng, kính gửi, đại diện
  quản lý, trực tiếp, tuyển dụng, nhân sự, khẩn cấp, báo tin cho, cha, bố, mẹ, vợ, chồng, con, ruột, trai
  gái, approved by, verified by, submitted by, referred by, interviewer, poster, hiring team, panel, tutor
  guardian, husband, wife, author, co-authors, từ, người duyệt, người lập, phỏng vấn, xác nhận, bảo lãnh, who
`);

/** In a sentence, a name always follows these. */
export const INTRODUCTIONS = wordList(`
  my name is, my name's, known as, i go by, tên là, tên tôi là, tên em là, tên mình là, tôi tên, em tên
  mình tên, ask for, speak to, speak with, talk to, chat with, chat to, attention of, referred by
  supervised by, mentored by, recommended by, under chef, supervision of, guidance of, colleague, friend, s/o, d/o, đồng nghiệp
  have known, a word with, call me, goes by, prepared by, interviewed by, signed by, taught by, hay gọi là
  thường gọi là, gọi mình là, gọi em là, hẹn với, i'm called, i am called
`);

/** In a sentence, a name often follows these, and so does an employer or a job title. */
export const PERSON_CUES = wordList(`
  i am, i'm, this is, dear, hi, hello, contact, call, ring, phone, text, txt, sms, email, e-mail, message, dm, ping
  reach out to, in touch with, write to, alongside, attn, c/o, report to, reports to, reporting to
  reported to, led by, signed, written by, vitae of, resume of, cv of, tôi là, em là, mình là, liên hệ
  liên hệ với, lh, gặp, gọi, nhắn, inbox, ib, zalo, gửi cho, gửi về, gửi tới, đồng nghiệp, tôi, em
  presenting, introducing, meet, profile of, recommend, cc, whatsapp, hồ sơ của, alo
  represented by, together with, put forward, addressed to, name is, đôi nét về, hỏi, tên, chủ xưởng, chủ quán, phụ huynh
`);

/** The reader's name comes next. */
export const GREETINGS = wordList(`
  hi, hello, hey, hiya, dear, kia ora, greetings, good morning, good afternoon, good evening
  chào, xin chào, kính chào, thân chào, thân gửi, mến gửi
`);

/** The writer's name comes next. */
export const SIGN_OFFS = wordList(`
  sincerely, faithfully, truly, regards, best, best wishes, thanks, thank you, cheers, respectfully, warmly
  trân trọng, thân ái, thân mến, kính thư, cảm ơn, người làm đơn, người viết đơn, người viết, người khai
  ký tên, yours, wishes, kindly, signed, đã ký, họ tên, take care, talk soon, speak soon, thanks again, cordially, rgds
  ngā mihi, kính đơn, thân chào, cảm ơn ạ, cảm ơn bạn, cảm ơn anh, cảm ơn chị
`);
