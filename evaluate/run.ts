import { resolve } from 'node:path';
import { roundTo } from '@asthma-diary/core/readings/measures';
import { analyseBlow } from '@asthma-diary/core/spirometry/analyse';
import { program } from 'commander';
import { readDwdArchive } from '../scripts/pollen/archive';
import { scoreArchive } from './pollen/score';
import { readTrace } from './spirometry/traceFile';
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

program
  .command('spirometry <files...>')
  .description('measure and judge blows, each in a file with the columns t_s and flow_l_s')
  .action((files: string[]) => {
    for (const file of files) {
      try {
        const blow = analyseBlow(readTrace(resolve(process.env.INIT_CWD ?? '', file)));
        const { pef = 0, fev1 = 0, fvc = 0, fvcAcceptable = false } = blow ?? {};
        const values = { pefLMin: roundTo(pef, 2), fev1L: roundTo(fev1, 3), fvcL: roundTo(fvc, 3) };
        console.log(
          JSON.stringify({ file, ...values, fev1Acceptable: Boolean(blow && !blow.fault), fvcAcceptable }),
        );
      } catch (error) {
        console.error(`${file}: ${(error as Error).message}`);
        process.exitCode = 1;
      }
    }
  });

program.parseAsync().catch((error: Error) => program.error(error.message));
