import { measures } from '@asthma-diary/core/readings/measures';
import { personalBestSchema } from '@asthma-diary/core/readings/zones';
import { languages } from '@asthma-diary/core/wording/messages';
import { InvalidArgumentError, Option } from 'commander';
import { commandOnFile, dateArgument } from './files/options';
import type { ReportOptions } from './files/writeReport';

function bestArgument(text: string): number {
  const { data } = personalBestSchema.shape.value.safeParse(Number(text));
  if (!data) throw new InvalidArgumentError(`Give ${measures.pef.childMin} to ${measures.pef.max} L/min.`);
  return data;
}

export const reportCommand = commandOnFile('report')
  .description("make the doctor's PDF from a file or a backup")
  .requiredOption('--out <file>', 'where to write the PDF')
  .option(
    '--from <date>',
    'the first day (default: the first entry, at most a year before the last)',
    dateArgument,
  )
  .option('--to <date>', 'the last day (default: the last entry)', dateArgument)
  .option('--best <L/min>', 'the personal best, for the zones', bestArgument)
  .addOption(new Option('--language <language>', 'of the PDF').choices(languages).default('en'))
  // Loaded only now, so that no other command waits for pdfkit.
  .action(async (file: string, options: ReportOptions) =>
    (await import('./files/writeReport')).writeReport(file, options),
  );
