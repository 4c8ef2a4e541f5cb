'use dom';

import type { PdfResult } from '@desktide/shared/rules/documentFile';
import { useEffect, useEffectEvent } from 'react';
import { extractPdfText } from './extractPdfText';

interface Props {
  /** A function and not a value, because Expo sends every value prop across the bridge on each render. */
  readBase64(): Promise<string>;
  onResult(result: PdfResult): Promise<void>;
}

/** Extracts one PDF's text when it mounts, and renders nothing. On a phone it runs in a WebView. */
export default function PdfExtractor({ readBase64, onResult }: Props): null {
  const runExtraction = useEffectEvent(() =>
    readBase64()
      .then(extractPdfText)
      .catch((): PdfResult => ({ refusal: 'pdf_broken' }))
      .then(onResult),
  );
  useEffect(() => void runExtraction(), []);
  return null;
}
