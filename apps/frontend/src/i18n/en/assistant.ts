export const assistant = {
  title: 'AI assistant',
  welcome: {
    title: 'Ask your journal',
    text: 'Answers come from your entries of the last {{days}} days, and show which ones they used.',
  },
  startersTitle: 'Try asking',
  starters: {
    stress: 'What stresses me most?',
    energy: 'What gives me energy?',
    review: 'Which wins belong in my review?',
    interview: 'Which story suits an interview?',
  },
  question: 'Your question',
  placeholder: 'Ask a question',
  send: 'Send',
  answered: 'The answer is ready',
  showEarlier: 'Show earlier messages',
  clear: {
    action: 'Clear chat',
    title: 'Clear this chat?',
    message: 'It will be removed from all your devices. Your entries stay.',
  },
};
