/** Uploads and downloads, which carry bytes rather than JSON and tell their progress. */
import { FILE_ID_HEADER, filesApi, UPLOAD_TYPE } from '@asthma-diary/core/api/files';
import type { Bytes, FileRecord } from '@asthma-diary/core/files/file';
import { failureOf, Unreachable } from '../api/request';
import type { Checksum } from './prepareFile';

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  body: Bytes | string;
  signal: AbortSignal;
  /** Bytes so far: of the request if it is a file, else of the reply. */
  onProgress(done: number): void;
}

/** A POST. It rejects if there is no whole reply. */
export type SendTransfer = (transfer: Transfer) => Promise<{ status: number; bytes: Bytes }>;

export interface Watcher {
  accessToken: string;
  onShare(share: number): void;
}

/** A slow transfer may take as long as it needs. One that stands still this long is given up. */
const STALL_MS = 60_000;

function jsonOf(bytes: Bytes): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}

export function createFileServer(serverUrl: string, send: SendTransfer, checksum: Checksum) {
  async function exchange(
    { path, headers, body }: Pick<Transfer, 'headers' | 'body'> & { path: string },
    { sizeBytes }: FileRecord,
    { accessToken, onShare }: Watcher,
  ): Promise<Bytes> {
    const stall = new AbortController();
    const wait = () => setTimeout(() => stall.abort(), STALL_MS);
    let timer = wait();
    const { status, bytes } = await send({
      url: serverUrl + path,
      headers: { ...headers, authorization: `Bearer ${accessToken}` },
      body,
      signal: stall.signal,
      onProgress(done) {
        clearTimeout(timer);
        timer = wait();
        onShare(Math.min(1, done / sizeBytes));
      },
    })
      .catch((cause) => {
        throw new Unreachable('The server did not answer', { cause });
      })
      .finally(() => clearTimeout(timer));
    if (status !== 200) throw failureOf(jsonOf(bytes));
    return bytes;
  }

  return {
    async upload(record: FileRecord, body: Bytes, watcher: Watcher): Promise<void> {
      const headers = { 'content-type': UPLOAD_TYPE, [FILE_ID_HEADER]: record.id };
      const reply = jsonOf(await exchange({ path: filesApi.upload.path, headers, body }, record, watcher));
      if (!filesApi.upload.reply.safeParse(reply).success) throw failureOf(reply);
    },

    async download(record: FileRecord, watcher: Watcher): Promise<Bytes> {
      const request = {
        path: filesApi.download.path,
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ id: record.id }),
      };
      const bytes = await exchange(request, record, watcher);
      if ((await checksum(bytes)) !== record.sha256) throw new Unreachable('The answer was not the file');
      return bytes;
    },
  };
}

export type FileServer = ReturnType<typeof createFileServer>;
