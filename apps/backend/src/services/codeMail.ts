import type { Language } from '@desktide/shared/content/languages';
import { CODE_MINUTES } from '@desktide/shared/schemas/auth';
import type { Mail } from '../core/mail';

/** The code leads the subject, where a notification shows it and a phone offers it for autofill. */
export const CODE_MAIL: Record<Language, (code: string) => Omit<Mail, 'to'>> = {
  vi: (code) => ({
    subject: `${code} là mã đăng nhập Desktide của bạn`,
    text: [
      `Mã đăng nhập Desktide của bạn là ${code}`,
      `Mã dùng được một lần, trong ${CODE_MINUTES} phút. Đừng chia sẻ mã này với bất kỳ ai.`,
      'Nếu bạn không yêu cầu mã, hãy bỏ qua thư này.',
    ].join('\n\n'),
  }),
  en: (code) => ({
    subject: `${code} is your Desktide sign-in code`,
    text: [
      `Your Desktide sign-in code is ${code}`,
      `It works once, for ${CODE_MINUTES} minutes. Don't share it with anyone.`,
      "If you didn't ask for a code, you can ignore this message.",
    ].join('\n\n'),
  }),
};
