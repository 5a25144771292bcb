import type { Bytes } from '@asthma-diary/core/files/file';
import { StyleSheet } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';
import { useFileUri } from './useFileUri';

export interface PdfViewProps {
  bytes: Bytes;
  onError(): void;
}

/** The system's own renderer: PDFKit on iOS, PdfRenderer on Android. */
export function PdfView({ bytes, onError }: PdfViewProps) {
  const source = useFileUri(bytes, 'application/pdf');
  return source && <PdfRendererView source={source} onError={onError} style={styles.fill} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
