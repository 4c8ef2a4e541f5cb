import type { Sharing } from '../sharing';

function download(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export function browserSharing(): Sharing {
  let lastText = '';
  const tidy = (): void => URL.revokeObjectURL(lastText);

  async function textFile(text: string, fileName: string): Promise<void> {
    tidy();
    lastText = URL.createObjectURL(new Blob([text], { type: 'text/plain;charset=utf-8' }));
    download(lastText, fileName);
  }

  return { file: async ({ uri, fileName }) => download(uri, fileName), textFile, message: textFile, tidy };
}
