/** The options that say how a file is to be read. In the app, the preview asks for the same. */
import { type WeightUnit, weightUnits } from '@asthma-diary/core/readings/measures';
import { localDateSchema } from '@asthma-diary/core/time/moment';
import { type Meaning, offeredRoles } from '@asthma-diary/exchange/import/table/headings';
import { type DateOrder, dateOrders } from '@asthma-diary/exchange/import/times';
import { isQuantity, unitNamed } from '@asthma-diary/exchange/import/values';
import { Command, InvalidArgumentError, Option } from 'commander';

export interface ReadOptions {
  dateOrder?: DateOrder;
  weightUnit?: WeightUnit;
  person?: string;
  birthDate?: string;
  column?: Record<string, Meaning>;
}

export function dateArgument(text: string): string {
  if (!localDateSchema.safeParse(text).success) throw new InvalidArgumentError('Write it as 2026-04-30.');
  return text;
}

function columnArgument(text: string, earlier: Record<string, Meaning> = {}): Record<string, Meaning> {
  const [, name, roleName, unitName] = /^(.+)=(\w+)(?::(.+))?$/.exec(text) ?? [];
  const role = offeredRoles.find((each) => each === roleName);
  if (!name || !role)
    throw new InvalidArgumentError(`Write HEADING=ROLE, with one of: ${offeredRoles.join(', ')}.`);
  const unit = unitName && isQuantity(role) ? unitNamed(role, unitName) : undefined;
  if (unitName && !unit) throw new InvalidArgumentError(`${unitName} is not a unit of ${role}.`);
  return { ...earlier, [name]: { role, ...(unit && { unit }) } };
}

export const commandOnFile = (name: string): Command =>
  new Command(name)
    .argument('<file>', 'a CSV or Excel diary, an export of openScale, Withings or Apple Health, or a backup')
    .addOption(
      new Option('--date-order <order>', 'how to read a date such as 03/04/2026').choices(dateOrders),
    )
    .addOption(new Option('--weight-unit <unit>', 'for weights that name none').choices(weightUnits))
    .option(
      '--column <heading=role[:unit]>',
      'correct a guess, as in "Wert=pef:L/s"; may be repeated',
      columnArgument,
    )
    .option('--person <name>', 'whose entries, if the file has several people')
    .option('--birth-date <date>', 'under 12, lower values are accepted', dateArgument);
