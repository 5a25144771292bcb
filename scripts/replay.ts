/** Feeds packets from a report to a driver, and prints what the diary would accept. */
import { drivers } from '@asthma-diary/devices/drivers';
import { replay } from '@asthma-diary/devices/replay';
import { Argument, program } from 'commander';

function bytesOf(typed: string): Uint8Array {
  // Bluetooth sniffers write bytes as "0x0E-78", "0e:78" or "0e 78".
  const hex = typed.replace(/\(?0x\)?|[\s:,-]/gi, '');
  if (!/^([0-9a-f]{2})*$/i.test(hex))
    program.error(`"${typed}" is not a packet: give two hex digits for each byte.`);
  return Buffer.from(hex, 'hex');
}

program
  .name('npm run -s replay --')
  .addArgument(new Argument('<driver>').choices(drivers.map(({ id }) => id)))
  .argument('<hex...>', 'one packet each, in the order in which they arrived')
  .option('--child', 'use the ranges for a person under 12')
  .action((id: string, packets: string[], { child }: { child?: boolean }) => {
    for (const driver of drivers.filter((driver) => driver.id === id))
      for (const measurement of replay(driver, packets.map(bytesOf), child))
        console.log(JSON.stringify(measurement));
  })
  .parse();
