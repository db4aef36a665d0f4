import { formatQuantity } from '@/domain/format/quantities';
import { findModelByCode } from '@/domain/machineModels';
import { UNITS, type UnitSystem } from '@/domain/units';

/** "Service report · SP-60 · 27 kg", or the document type alone if the model is not known. */
export function formatSubtitle(
  documentType: string,
  modelCode: string | null,
  unitSystem: UnitSystem
): string {
  const model = findModelByCode(modelCode);
  if (!model) {
    return documentType;
  }
  const capacity = formatQuantity(model.capacityKg, UNITS[unitSystem].mass);
  return `${documentType} · ${model.code} · ${capacity}`;
}
