import type { Range } from '../limits';
import type { MachineModel } from '../machineModels';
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
  const separator = ['', '%'].includes(unit.symbol) ? '' : ' ';
  return formatNumber(unit.fromMetric(metricValue)) + separator + unit.symbol;
}

/** "10 to 1,000 rpm" */
export function formatRange(metricRange: Range, unit: Unit): string {
  return `${formatNumber(unit.fromMetric(metricRange.min))} to ${formatQuantity(
    metricRange.max,
    unit
  )}`;
}

export function formatTemperature(tempC: number, unitSystem: UnitSystem): string {
  return tempC === 0 ? 'No heat' : formatQuantity(tempC, UNITS[unitSystem].temperature);
}

export function formatRpm(rpm: number): string {
  return `${formatNumber(rpm)} rpm`;
}

/** "27 kg · up to 1,000 rpm" */
export function formatModelSpecs(model: MachineModel, unitSystem: UnitSystem): string {
  const capacity = formatQuantity(model.capacityKg, UNITS[unitSystem].mass);
  return `${capacity} · up to ${formatRpm(model.maxRpm)}`;
}

/** Joins the parts that are present with " · ". */
export function joinDetails(parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
