import type { KeywordMap } from '../keywordMap';

export const VIETNAMESE: KeywordMap = {
  spellings: 'không ko',
  classes: { boss: 'sếp', peer: 'đồng nghiệp', client: 'khách' },
  grammar: { cancels: 'không ~2', resumes: 'nhưng', neutral: 'khách sạn' },
  tags: {
    'deadline-pressure': { says: '(sát|trễ) hạn' },
    overload: { says: 'quá tải' },
    'after-hours': { says: 'tăng ca' },
    'meeting-overload': { says: 'họp (cả ngày|quá nhiều)' },
    interruptions: { says: 'gián đoạn' },
    'unclear-direction': { says: 'mơ hồ' },
    blocked: { says: 'bị tắc' },
    'manager-friction': { says: 'cãi nhau với @boss' },
    'colleague-friction': { says: 'cãi nhau với @peer' },
    'client-friction': { says: '@client chửi' },
    criticism: { says: 'bị ~3 phê bình' },
    overlooked: { says: 'không được ghi nhận' },
    mistake: { says: 'gửi nhầm' },
    'self-doubt': { says: 'tự ti' },
    'job-insecurity': { says: 'mất việc' },
    exhaustion: { says: 'kiệt sức, =mệt' },
    recognition: { says: 'được ~3 khen' },
    progress: { says: 'làm xong' },
    support: { says: 'giúp mình' },
    learning: { says: 'học được' },
  },
};
