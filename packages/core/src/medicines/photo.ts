import { z } from 'zod';
import { fileFields } from '../files/file';
import { idSchema } from '../records/fields';
import { momentFields } from '../time/moment';

/** A record of its own, since a file never changes. Of several, the newest shows. */
export const medicinePhotoSchema = z.object({ ...momentFields, medicineId: idSchema, ...fileFields });
