import { Option, program } from 'commander';
import { missingPrograms, startCluster, startEmbedded } from '../cluster/deployments';
import { runDrill } from './drill';

const deployments = { cluster: () => startCluster(3), embedded: startEmbedded };

program
  .name('npm run -s drill --')
  .description(
    'Has real clients write through every fault, and ends with {"written", "lost", "doubled", "revived"}.',
  )
  .addOption(new Option('--only <deployment>', 'drill one of the two').choices(Object.keys(deployments)))
  .option('--clients <count>', 'an even number from 6', Number, 200)
  .parse();
const { only, clients } = program.opts();
if (!(clients >= 6 && clients % 2 === 0)) program.error('--clients must be an even number from 6.');
if (missingPrograms && only !== 'embedded') program.error(`${missingPrograms} Or pass --only embedded.`);

const total = { written: 0, lost: 0, doubled: 0, revived: 0 };
for (const [name, start] of Object.entries(deployments)) {
  if (only && only !== name) continue;
  const report = (line: string) => console.log(`${name}: ${line}`);
  const deployment = await start();
  const { counts, felt } = await runDrill(deployment, {
    clients,
    kills: 4,
    pauseMs: 2000,
    report,
  }).finally(deployment.stop);
  report(`the clients felt ${JSON.stringify(felt)}`);
  report(JSON.stringify(counts));
  for (const count of Object.keys(total)) total[count] += counts[count];
}
console.log(JSON.stringify(total));
process.exitCode = total.lost + total.doubled + total.revived > 0 ? 1 : 0;
