import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PdfView } from './PdfView';

jest.mock('react-native-pdf-renderer', () => ({ __esModule: true, default: 'PdfRenderer' }));

test.each([
  ['android', '/Root 1 0 R/Encrypt 9 0 R', false],
  ['android', '/Encrypt<</Filter/Standard>>', false],
  ['android', '/Root 1 0 R/Title(/Encryption)', true],
  ['ios', '/Root 1 0 R/Encrypt 9 0 R', true],
])('on %s, a PDF with the trailer %s reaches the renderer: %s', (system, trailer, isShown) => {
  jest.replaceProperty(Platform, 'OS', system);
  const bytes = Uint8Array.from(Buffer.from(`%PDF-1.7\ntrailer\n<<${trailer}>>\n%%EOF`));
  const onError = jest.fn();
  const view = render(<PdfView bytes={bytes} onError={onError} />);
  expect(view.toJSON()?.type === 'PdfRenderer').toBe(isShown);
  expect(onError).toHaveBeenCalledTimes(isShown ? 0 : 1);
});
