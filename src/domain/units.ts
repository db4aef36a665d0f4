export const UNIT_SYSTEMS = ['metric', 'us'] as const;
/** Affects display and entry only: stored values are always metric. */
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export type Unit = {
  symbol: string;
  fractionDigits: number;
  /** Converts a stored metric value to this unit, rounded for display. */
  fromMetric: (metricValue: number) => number;
  /** Converts a value in this unit to the nearest metric integer. */
  toMetric: (value: number) => number;
};

type Quantity = 'temperature' | 'temperatureDifference' | 'mass' | 'volume' | 'flowRate';

const LB_PER_KG = 2.20462;
const ML_PER_FL_OZ = 29.5735;

export const UNITS: Record<UnitSystem, Record<Quantity, Unit>> = {
  metric: {
    temperature: createUnit({ symbol: '°C' }),
    temperatureDifference: createUnit({ symbol: '°C' }),
    mass: createUnit({ symbol: 'kg' }),
    volume: createUnit({ symbol: 'mL' }),
    flowRate: createUnit({ symbol: 'mL/min' }),
  },
  us: {
    temperature: createUnit({ symbol: '°F', factor: 1.8, offset: 32 }),
    temperatureDifference: createUnit({ symbol: '°F', factor: 1.8 }),
    mass: createUnit({ symbol: 'lb', factor: LB_PER_KG }),
    volume: createUnit({ symbol: 'fl oz', factor: 1 / ML_PER_FL_OZ, fractionDigits: 1 }),
    flowRate: createUnit({ symbol: 'fl oz/min', factor: 1 / ML_PER_FL_OZ, fractionDigits: 1 }),
  },
};

/** The units that both systems share. */
export const COMMON_UNITS = {
  count: createUnit({ symbol: '' }),
  percent: createUnit({ symbol: '%' }),
  rpm: createUnit({ symbol: 'rpm' }),
  minutes: createUnit({ symbol: 'min' }),
  seconds: createUnit({ symbol: 's' }),
};

/** For entering a bath's temperature, where 0 means no heating in both systems. */
export function getHeatingUnit(unitSystem: UnitSystem): Unit {
  const unit = UNITS[unitSystem].temperature;
  return {
    ...unit,
    fromMetric: tempC => (tempC === 0 ? 0 : unit.fromMetric(tempC)),
    toMetric: value => (value < 0 ? value : Math.max(0, unit.toMetric(value))),
  };
}

type UnitDefinition = { symbol: string; factor?: number; offset?: number; fractionDigits?: number };

function createUnit({ symbol, factor = 1, offset = 0, fractionDigits = 0 }: UnitDefinition): Unit {
  return {
    symbol,
    fractionDigits,
    fromMetric: metricValue => Number((metricValue * factor + offset).toFixed(fractionDigits)),
    toMetric: value => Math.round((value - offset) / factor),
  };
}
