import type { Bytes } from '@asthma-diary/core/files/file';
import { isEncryptedPdf } from '@asthma-diary/core/files/fileType';
import { useEffect, useMemo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';
import { useFileUri } from './useFileUri';

export interface PdfViewProps {
  bytes: Bytes;
  onError(): void;
}

/** The system's own renderer: PDFKit on iOS, PdfRenderer on Android. */
export function PdfView({ bytes, onError }: PdfViewProps) {
  const source = useFileUri(bytes, 'application/pdf');
  // PdfRenderer throws a SecurityException for a password. The library does not catch it, and the app ends.
  const refused = useMemo(() => Platform.OS === 'android' && isEncryptedPdf(bytes), [bytes]);
  useEffect(() => {
    if (refused) onError();
  }, [refused, onError]);
  return source && !refused && <PdfRendererView source={source} onError={onError} style={styles.fill} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
