import type { PdfResult } from '@desktide/shared/rules/documentFile';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Failure } from '../../platform/failure';
import type { ExtractPdf } from '../../stores/documentImport';

/** Expo reloads a WebView that crashes and reports nothing, so only a timeout ends that wait. */
const TIMEOUT_MS = 30_000;

/** The caller renders `extractorElement`, which is an invisible WebView while `extractPdf` runs. */
export function usePdfExtractor(): { extractPdf: ExtractPdf; extractorElement: ReactNode } {
  const [extractorElement, setExtractorElement] = useState<ReactNode>(null);

  async function extractPdf(base64: string): Promise<PdfResult> {
    // A browser downloads this chunk on first use. A phone has it among the app's files.
    const { default: PdfExtractor } = await import('../../platform/pdf/PdfExtractor').catch(() => {
      throw new Failure('offline');
    });
    return new Promise((resolve) => {
      const timer = setTimeout(() => handleResult({ refusal: 'pdf_timeout' }), TIMEOUT_MS);

      async function handleResult(result: PdfResult): Promise<void> {
        clearTimeout(timer);
        setExtractorElement(null);
        resolve(result);
      }

      setExtractorElement(
        <View aria-hidden style={styles.invisible}>
          <PdfExtractor readBase64={async () => base64} onResult={handleResult} />
        </View>,
      );
    });
  }

  return { extractPdf, extractorElement };
}

const styles = StyleSheet.create({ invisible: { position: 'absolute', width: 1, height: 1, opacity: 0 } });
