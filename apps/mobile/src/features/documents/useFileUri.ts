import type { Bytes, Mime } from '@asthma-diary/core/files/file';
import { useEffect, useState } from 'react';
import { releaseUri, showFile } from '@/platform/shownFiles';

/** An address for these bytes, which lasts while the component does. */
export function useFileUri(bytes: Bytes, mime: Mime): string | undefined {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const shown = showFile(bytes, mime);
    setUri(shown);
    return () => releaseUri(shown);
  }, [bytes, mime]);
  return uri;
}
