import { UNITS, type Unit, type UnitSystem } from '../units';

const numberFormat = new Intl.NumberFormat('en-US');

/** 18402 → "18,402" */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** (1, 'bath') → "1 bath"; (5, 'bath') → "5 baths" */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatQuantity(metricValue: number, unit: Unit): string {
  return `${formatNumber(unit.fromMetric(metricValue))} ${unit.symbol}`;
}

export function formatTemperature(tempC: number, unitSystem: UnitSystem): string {
  return tempC === 0 ? 'No heat' : formatQuantity(tempC, UNITS[unitSystem].temperature);
}

export function formatRpm(rpm: number): string {
  return `${formatNumber(rpm)} rpm`;
}
