import * as en from './en';
import type { Translation } from './translation';
import * as vi from './vi';

export const resources = {
  en: { translation: { ...en } },
  vi: { translation: { ...vi } satisfies Translation<typeof en> },
};
