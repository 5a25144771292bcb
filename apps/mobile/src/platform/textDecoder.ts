import '@kayahr/text-encoding/encodings/macintosh';
import '@kayahr/text-encoding/encodings/windows-1252';
import { TextDecoder } from '@kayahr/text-encoding/no-encodings';

// Expo's own decoder knows only UTF-8. The PDF's font reader also asks for ASCII, Mac Roman and UTF-16.
Object.assign(globalThis, { TextDecoder });
