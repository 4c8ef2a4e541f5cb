export const moods = {
  '1': 'Rất tệ',
  '2': 'Không vui',
  '3': 'Tạm ổn',
  '4': 'Vui',
  '5': 'Rất vui',
};
