export const moods = {
  '1': 'Very low',
  '2': 'Low',
  '3': 'Okay',
  '4': 'Good',
  '5': 'Very good',
};
