/** One strip for each group. Forecasts are solid bars and estimates grey, so that neither passes for the other. */
import { max } from 'd3-array';
import type { KeptDay } from '../pollen/keptDay';
import { isForecast } from '../pollen/outlook';
import { type Group, groups, HIGHEST_LEVEL } from '../pollen/scale';
import type { Panel } from './chart';
import { bars } from './symptomPanels';

const panelOf = (group: Group, days: KeptDay[], lines: number): Panel => ({
  lines,
  draw(plot) {
    const periods = plot.periods(days);
    const levels = periods.map(({ items }) => max(items, (day) => day[group]));
    const estimates = periods.map(
      ({ items }, index) => !items.some((day) => day[group] === levels[index] && isForecast(day.source)),
    );
    const caption = plot.wording.t(`pollen.layer.${group}`);
    return { shapes: bars(plot, caption, periods, levels, HIGHEST_LEVEL, estimates) };
  },
});

export const pollenPanels = (days: KeptDay[], lines: number): Panel[] =>
  groups
    .filter((group) => days.some((day) => day[group] !== undefined))
    .map((group) => panelOf(group, days, lines));
