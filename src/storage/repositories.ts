import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/domain/settings';
import { DeviceRepository } from './DeviceRepository';
import type { ChangeListener, KeyValueStorage } from './keyValueStorage';
import { ProgramSetRepository } from './ProgramSetRepository';
import { SnapshotRepository } from './SnapshotRepository';
import { StoredValue } from './StoredValue';
import { TransferLogRepository } from './TransferLogRepository';
import { WizardDraftRepository } from './WizardDraftRepository';

export type Repositories = {
  sets: ProgramSetRepository;
  drafts: WizardDraftRepository;
  devices: DeviceRepository;
  logs: TransferLogRepository;
  snapshots: SnapshotRepository;
  settings: StoredValue<Settings>;
};

export function createRepositories(
  storage: KeyValueStorage,
  onChange: ChangeListener = () => {}
): Repositories {
  const context = { storage, onChange };
  return {
    sets: new ProgramSetRepository(context),
    drafts: new WizardDraftRepository(context),
    devices: new DeviceRepository(context),
    logs: new TransferLogRepository(context),
    snapshots: new SnapshotRepository(context),
    settings: new StoredValue(context, {
      key: 'settings',
      schema: settingsSchema,
      initialValue: DEFAULT_SETTINGS,
    }),
  };
}
