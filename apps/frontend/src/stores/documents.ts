import type { DocumentRequest } from '@desktide/shared/schemas/ai';
import type { Item } from '@desktide/shared/schemas/records';
import { postDocument } from '../api/ai';
import type { Base, Query } from './base';

export type DocumentAnalysis = Item<'docAnalysis'>;
export type DocumentKind = DocumentAnalysis['kind'];

/** Saved JD and CV analyses. This store never receives unmasked text. */
export interface Documents {
  /** Newest first. */
  analyses: Query<DocumentAnalysis[]>;
  getAnalysis(id: string): Query<DocumentAnalysis | null>;
  /** Sends `maskedText` unchanged, saves the reply, and resolves with the new record's id. */
  analyzeDocument(document: Omit<DocumentRequest, 'language'>): Promise<string>;
  deleteAnalysis(id: string): Promise<void>;
}

const TYPE = 'docAnalysis';

export function createDocuments({ api, appearance, records, services }: Base): Documents {
  return {
    analyses: { key: 'document analyses', subjects: [TYPE], read: () => records.list(TYPE) },
    getAnalysis: (id) => ({
      key: `document analysis ${id}`,
      subjects: [TYPE],
      read: () => records.get(TYPE, id),
    }),
    async analyzeDocument({ kind, maskedText }) {
      const { language } = appearance.state.getState();
      const result = await postDocument(api, { language, kind, maskedText });
      const id = services.newId();
      await records.write({ type: TYPE, id, body: { kind, maskedText, result, createdAt: services.now() } });
      return id;
    },
    deleteAnalysis: (id) => records.write({ type: TYPE, id, body: null }),
  };
}
