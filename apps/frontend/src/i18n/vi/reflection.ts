export const reflection = {
  title: 'Suy ngẫm',
  step: 'Bước {{step}}/{{total}}',
  example: 'Ví dụ: {{text}}',
  event: {
    question: 'Đã có chuyện gì?',
    hint: 'Chọn một chuyện còn đọng lại trong bạn, vui hay buồn đều được.',
    label: 'Đặt một tiêu đề ngắn',
  },
  moment: {
    question: 'Ai đã nói gì, làm gì?',
    label: 'Khoảnh khắc đó',
    placeholder: 'Kể một khoảnh khắc, đúng như mắt thấy tai nghe',
    mood: 'Sau đó bạn thấy sao? (không bắt buộc)',
  },
  values: {
    question: 'Điều gì thật sự quan trọng lúc đó?',
    label: 'Vì sao? (không bắt buộc)',
  },
  takeaway: {
    question: 'Bạn rút ra điều gì cho lần sau?',
    label: 'Điều rút ra',
    placeholder: 'Lần sau, khi…, mình sẽ…',
  },
  resume: {
    title: 'Viết tiếp bản nháp?',
    titled: 'Bạn đang viết dở “{{title}}” ở bước {{step}}.',
    untitled: 'Bạn đang viết dở một bài suy ngẫm ở bước {{step}}.',
    resume: 'Viết tiếp',
    discard: 'Bỏ nháp, viết bài mới',
  },
};
