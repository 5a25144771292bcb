import type { Wording } from '../wording/wording';
import { MAX_FILE_BYTES, MEGABYTE } from './file';
import type { FileProblem, FileType } from './fileType';

export const typeNames: Record<FileType, string> = {
  'application/pdf': 'PDF',
  'image/jpeg': 'JPEG',
  'image/png': 'PNG',
  'image/heic': 'HEIC',
};

/** Rounded up, so that a file just over the limit never reads as the limit. */
export function describeSize(sizeBytes: number, { format }: Wording): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  if (kilobytes < 1000) return format.withUnit(format.number(kilobytes), 'KB');
  return format.withUnit(format.number(Math.ceil((sizeBytes / MEGABYTE) * 10) / 10), 'MB');
}

export function describeFileProblem(problem: FileProblem, wording: Wording): string {
  const { t } = wording;
  switch (problem.cause) {
    case 'tooLarge':
      return t('files.problem.tooLarge', {
        size: describeSize(problem.sizeBytes, wording),
        max: describeSize(MAX_FILE_BYTES, wording),
      });
    case 'misnamed': {
      const named = typeNames[problem.named];
      return problem.actual
        ? t('files.problem.misnamed', { named, actual: typeNames[problem.actual] })
        : t('files.problem.notAsNamed', { named });
    }
    case 'unreadable':
      return t(problem.actual === 'image/heic' ? 'files.problem.heic' : 'files.problem.damagedImage');
    default:
      return t(`files.problem.${problem.cause}`);
  }
}
