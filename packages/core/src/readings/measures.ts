/** Ranges and units. Forms, drivers, import and the server's schemas all follow from this table. */

export const readingTypes = ['pef', 'fev1', 'weight', 'spo2'] as const;
export type ReadingType = (typeof readingTypes)[number];

interface Measure {
  /** The unit in which values are stored. */
  unit: string;
  decimals: number;
  min: number;
  childMin: number;
  max: number;
}

export const measures: Record<ReadingType, Measure> = {
  pef: { unit: 'L/min', decimals: 0, min: 50, childMin: 30, max: 900 },
  fev1: { unit: 'L', decimals: 2, min: 0.3, childMin: 0.2, max: 8 },
  weight: { unit: 'kg', decimals: 1, min: 20, childMin: 5, max: 300 },
  spo2: { unit: '%', decimals: 0, min: 70, childMin: 70, max: 100 },
};

export interface ValueRange {
  min: number;
  max: number;
}

export const rangeOf = (type: ReadingType, isChild: boolean): ValueRange => ({
  min: isChild ? measures[type].childMin : measures[type].min,
  max: measures[type].max,
});

export const roundTo = (value: number, decimals: number): number =>
  Math.round(value * 10 ** decimals) / 10 ** decimals;

export const weightUnits = ['kg', 'lb'] as const;
export type WeightUnit = (typeof weightUnits)[number];

export const KG_PER_LB = 0.45359237;

/** The unit in which a person sees and types a measure. */
export interface DisplayUnit {
  symbol: string;
  decimals: number;
  fromStored(value: number): number;
  toStored(value: number): number;
}

export function displayUnitOf(type: ReadingType, weightUnit: WeightUnit): DisplayUnit {
  const { unit, decimals } = measures[type];
  const inPounds = type === 'weight' && weightUnit === 'lb';
  const factor = inPounds ? KG_PER_LB : 1;
  return {
    symbol: inPounds ? 'lb' : unit,
    decimals,
    fromStored: (value) => roundTo(value / factor, decimals),
    // Three decimals of a kilogram give back the same tenth of a pound.
    toStored: (value) => roundTo(roundTo(value, decimals) * factor, 3),
  };
}
