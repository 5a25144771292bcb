import { z } from 'zod';
import { MAX_FILE_BYTES } from '../files/file';
import { idSchema } from '../records/fields';
import type { Endpoint } from './endpoint';

export const FILE_ID_HEADER = 'file-id';
export const UPLOAD_TYPE = 'application/octet-stream';

export const filesApi = {
  list: {
    method: 'GET',
    path: '/api/files',
    summary: 'The ids of the records whose file the server holds',
    signedIn: true,
    reply: z.object({ ids: z.array(idSchema) }),
  },
  upload: {
    method: 'POST',
    path: '/api/files/upload',
    summary: `Store the body (${UPLOAD_TYPE}) as the file of the synced record that the header ${FILE_ID_HEADER} names`,
    signedIn: true,
    reply: z.object({ id: idSchema }),
    maxBytes: MAX_FILE_BYTES,
  },
  download: {
    method: 'POST',
    path: '/api/files/download',
    summary: 'The file of a record, as bytes of its own type',
    signedIn: true,
    body: z.object({ id: idSchema }),
    reply: z.string().meta({ format: 'binary' }),
  },
} satisfies Record<string, Endpoint>;
