export const settings = {
  title: 'Settings',
  language: 'Language',
  languages: { vi: 'Tiếng Việt', en: 'English' },
  version: 'Desktide {{version}}',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
};
