import { resolve } from 'node:path';
import { roundTo } from '@asthma-diary/core/readings/measures';
import { program } from 'commander';
import { readDwdArchive } from '../scripts/pollen/archive';
import { scoreArchive } from './pollen/score';
import { appRule, plainRule } from './warnings/rules';
import { score } from './warnings/score';
import { readStudy } from './warnings/study';

program.name('npm run -s evaluate --');

program
  .command('warnings <folder>')
  .description("score the early notice on diaries in the AAMOS-00 study's layout, beside the plain 80 % rule")
  .action((folder: string) => {
    // `npm run` changes to the checkout's root, and keeps where it was called from here.
    const participants = readStudy(resolve(process.env.INIT_CWD ?? '', folder));
    const [plain, ours] = [plainRule, appRule].map((rule) => {
      const { falseAlarmsPerMonth, ...counts } = score(participants, rule);
      return { ...counts, falseAlarmsPerMonth: roundTo(falseAlarmsPerMonth, 2) };
    });
    console.table({ 'Under 80 % of best': plain, 'Early notice': ours });
    console.log(JSON.stringify(ours, ['attacks', 'caught', 'falseAlarmsPerMonth']));
  });

program
  .command('pollen <file>')
  .description(
    'score the third day ahead on an archive of DWD forecasts, beside the calendar and the last day',
  )
  .action((file: string) => {
    const { scored, baselines, blend } = scoreArchive(
      readDwdArchive(resolve(process.env.INIT_CWD ?? '', file)),
    );
    for (const line of [scored, baselines, blend]) console.log(JSON.stringify(line));
  });

program.parseAsync().catch((error: Error) => program.error(error.message));
