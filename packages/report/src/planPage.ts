/** The action plan on one page, for a school or a wallet. */
import { zoneSymbols } from '@asthma-diary/core/chart/scene';
import type { Person } from '@asthma-diary/core/people/person';
import type { ActionPlan } from '@asthma-diary/core/plan/actionPlan';
import { describeZoneSpans } from '@asthma-diary/core/plan/describe';
import { type ZoneScale, zones } from '@asthma-diary/core/readings/zones';
import { dateOf } from '@asthma-diary/core/time/moment';
import { openDocument, type ReportOptions } from './document';
import { colours } from './drawScene';
import { lineHeightOf, type Sheet, textStyles } from './sheet';

export interface PlanContent {
  person: Person;
  plan: ActionPlan;
  scale?: ZoneScale;
  emergencyNumber: string;
  isSample?: boolean;
}

const PADDING = 12;
const HEADING = { size: 14, strong: true };
/** What the zones' headings and the closing lines take. */
const FIXED_HEIGHT = 250;
const CONTACT = { size: 12 };

/** The largest text at which the three zones fit on the page. */
function fitSteps(sheet: Sheet, steps: string[], room: number) {
  for (let size = 15; ; size -= 0.5) {
    // Below a readable size, line breaks give way rather than the page.
    const lines = steps.map((text) =>
      sheet.wrap(size < 8 ? text.replace(/\s*\n\s*/g, ' / ') : text, sheet.width - 2 * PADDING, { size }),
    );
    if (size <= 4 || lines.flat().length * lineHeightOf({ size }) <= room) return { lines, style: { size } };
  }
}

export async function makePlanPage(
  { person, plan, scale, emergencyNumber, isSample }: PlanContent,
  options: ReportOptions,
) {
  const { wording } = options;
  const { t, format } = wording;
  const { sheet, fonts, finish } = await openDocument(
    t('plan.title'),
    JSON.stringify([person.name, plan]),
    options,
  );
  const { doc } = sheet;
  sheet.paragraph([t('plan.pageTitle'), person.name].filter(Boolean).join(' – '), textStyles.title);
  const facts = [
    person.birthDate && `${t('settings.profile.birthDate')}: ${format.date(person.birthDate)}`,
    scale && `${t('readings.personalBest')}: ${format.measurement('pef', scale.best)}`,
    t('plan.entered', { date: format.date(dateOf(plan)) }),
  ];
  sheet.paragraph(facts.filter(Boolean).join(' · '), textStyles.body);

  const contacts = plan.contacts.flatMap(({ name, phone }) =>
    sheet.wrap([name, phone].filter(Boolean).join(': '), sheet.width, CONTACT),
  );
  const room = sheet.bottom - sheet.y - FIXED_HEIGHT - contacts.length * lineHeightOf(CONTACT);
  const { lines, style } = fitSteps(
    sheet,
    zones.map((zone) => plan[zone] ?? t('plan.noSteps')),
    room,
  );
  for (const [index, zone] of zones.entries()) {
    const steps = lines[index] ?? [];
    const top = sheet.y + PADDING;
    const height = 2 * PADDING + lineHeightOf(HEADING) + 4 + steps.length * lineHeightOf(style);
    doc
      .save()
      .roundedRect(sheet.left, top, sheet.width, height, 8)
      .lineWidth(1)
      .fillAndStroke(colours[`${zone}Band`], colours[`${zone}Mark`]);
    doc
      .path(zoneSymbols[zone](sheet.left + PADDING + 6, top + PADDING + 9, 5.5))
      .fill(colours[`${zone}Mark`])
      .restore();
    sheet.writeLines([t(`plan.steps.${zone}`)], sheet.left + PADDING + 20, top + PADDING, HEADING);
    if (scale)
      sheet.writeLines([describeZoneSpans(scale, wording)[zone]], sheet.right - PADDING, top + PADDING + 2, {
        size: 12,
        anchor: 'end',
      });
    sheet.writeLines(steps, sheet.left + PADDING, top + PADDING + lineHeightOf(HEADING) + 4, style);
    sheet.y = top + height;
  }

  sheet.y += PADDING;
  sheet.paragraph(t('plan.ambulance', { number: emergencyNumber }), HEADING);
  sheet.y += sheet.writeLines(contacts, sheet.left, sheet.y, CONTACT) + 6;
  sheet.paragraph(
    [t(isSample ? 'report.sample' : 'plan.copied'), fonts.incomplete && t('report.unprintable')]
      .filter(Boolean)
      .join(' '),
    textStyles.small,
  );
  return finish();
}
