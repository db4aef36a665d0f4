import { z } from 'zod';
import { RANGES } from './limits';
import { createIntegerSchema } from './schemaBuilders';

export const TEMP_REG_MODES = ['onOff', 'proportional'] as const;
export type TempRegMode = (typeof TEMP_REG_MODES)[number];

export const CONTROLLER_LANGUAGES = ['EN', 'DE', 'FR', 'ES', 'NL', 'IT'] as const;
export type ControllerLanguage = (typeof CONTROLLER_LANGUAGES)[number];

const countersSchema = z.object({
  programsRun: z.int().nonnegative(),
  workingHours: z.int().nonnegative(),
  sinceService: z.int().nonnegative(),
});
export type Counters = z.infer<typeof countersSchema>;
export type CounterName = keyof Counters;
export const COUNTER_NAMES = countersSchema.keyof().options;

export const controllerParamsSchema = z.object({
  tempRegMode: z.enum(TEMP_REG_MODES),
  hysteresisC: createIntegerSchema(RANGES.hysteresisC),
  /** In programs; 0 turns the service reminder off. */
  serviceInterval: createIntegerSchema(RANGES.serviceInterval),
  language: z.enum(CONTROLLER_LANGUAGES),
});
export type ControllerParams = z.infer<typeof controllerParamsSchema>;
export type ParamName = keyof ControllerParams;
export const PARAM_NAMES = controllerParamsSchema.keyof().options;

export const maintenanceSnapshotSchema = z.object({
  deviceId: z.string(),
  readAt: z.iso.datetime(),
  ...countersSchema.shape,
  ...controllerParamsSchema.shape,
});
export type MaintenanceSnapshot = z.infer<typeof maintenanceSnapshotSchema>;

export type ServiceStatus = 'off' | 'ok' | 'soon' | 'due';

const SERVICE_SOON_RATIO = 0.8;

export function getServiceStatus({
  sinceService,
  serviceInterval,
}: MaintenanceSnapshot): ServiceStatus {
  if (serviceInterval === 0) {
    return 'off';
  }
  if (sinceService >= serviceInterval) {
    return 'due';
  }
  return sinceService >= serviceInterval * SERVICE_SOON_RATIO ? 'soon' : 'ok';
}

export function findChangedParams(a: ControllerParams, b: ControllerParams): ParamName[] {
  return PARAM_NAMES.filter(name => a[name] !== b[name]);
}
