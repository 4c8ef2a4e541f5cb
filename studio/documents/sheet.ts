/** Returns the argument for the language being rendered. */
export type Localize = (en: string, vi: string) => string;

export interface SheetContent {
  title: string;
  /** The HTML blocks of each page. */
  pages: string[][];
}

export interface Sheet {
  id: string;
  layout: 'worksheet' | 'certificate';
  buildContent(localize: Localize): SheetContent;
}
