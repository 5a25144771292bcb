/** For the web only. Import it when a PDF is shown: it brings pdf.js. */
// This sets the global through which pdf.js parses without a worker file of its own.
import 'pdfjs-dist/legacy/build/pdf.worker.min.mjs';
import type { Bytes } from '@asthma-diary/core/files/file';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** pdf.js takes over the buffer that it is given, hence the copy. */
export const openPdf = (bytes: Bytes) => getDocument({ data: bytes.slice(), isEvalSupported: false });
