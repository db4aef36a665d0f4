import {
  getServiceStatus,
  type ControllerParams,
  type CounterName,
  type MaintenanceSnapshot,
  type ParamName,
} from '../maintenance';
import { UNITS, type UnitSystem } from '../units';
import { LANGUAGE_LABELS, TEMP_REG_MODE_LABELS } from './labels';
import { formatCount, formatNumber, formatQuantity } from './quantities';

export const COUNTER_LABELS: Record<CounterName, string> = {
  programsRun: 'Programs run',
  workingHours: 'Working hours',
  sinceService: 'Since last service',
};

export const PARAM_LABELS: Record<ParamName, string> = {
  tempRegMode: 'Temperature regulation',
  hysteresisC: 'Hysteresis',
  serviceInterval: 'Service interval',
  language: 'Controller language',
};

export function formatParam(
  params: ControllerParams,
  name: ParamName,
  unitSystem: UnitSystem
): string {
  switch (name) {
    case 'tempRegMode':
      return TEMP_REG_MODE_LABELS[params.tempRegMode];
    case 'hysteresisC':
      return formatQuantity(params.hysteresisC, UNITS[unitSystem].temperatureDifference);
    case 'serviceInterval':
      return params.serviceInterval === 0 ? 'Off' : formatCount(params.serviceInterval, 'program');
    case 'language':
      return LANGUAGE_LABELS[params.language];
  }
}

/** A counter decreases when a service resets it or the controller is replaced. */
export function formatCounterChange(value: number, previousValue: number): string {
  if (value === previousValue) {
    return 'No change';
  }
  return value > previousValue
    ? `+${formatNumber(value - previousValue)}`
    : `Reset from ${formatNumber(previousValue)}`;
}

export function describeServiceDue(snapshot: MaintenanceSnapshot): {
  title: string;
  detail: string;
} {
  const { sinceService, serviceInterval } = snapshot;
  if (getServiceStatus(snapshot) === 'off') {
    return {
      title: 'No service interval set',
      detail: `${formatCount(sinceService, 'program')} since the last service`,
    };
  }
  const detail = `${formatNumber(sinceService)} of ${formatNumber(
    serviceInterval
  )} since the last service`;
  if (sinceService === serviceInterval) {
    return { title: 'Service due now', detail };
  }
  const difference = formatCount(Math.abs(serviceInterval - sinceService), 'program');
  const title =
    sinceService < serviceInterval
      ? `Service due in ${difference}`
      : `Service overdue by ${difference}`;
  return { title, detail };
}
