import { z } from 'zod';
import { wizardDraftSchema, type WizardDraft } from '@/domain/wizardDraft';
import { StoredValue, type StorageContext } from './StoredValue';

/** The drafts that were neither finished nor discarded, latest first. */
export class WizardDraftRepository extends StoredValue<WizardDraft[]> {
  constructor(context: StorageContext) {
    super(context, { key: 'wizardDrafts', schema: z.array(wizardDraftSchema), initialValue: [] });
  }

  saveDraft(draft: WizardDraft): Promise<void> {
    return this.updateValue(drafts => [draft, ...drafts.filter(other => other.id !== draft.id)]);
  }

  deleteDraft(draftId: string): Promise<void> {
    return this.updateValue(drafts => drafts.filter(draft => draft.id !== draftId));
  }

  deleteSetDrafts(setId: string): Promise<void> {
    return this.updateValue(drafts => drafts.filter(draft => draft.setId !== setId));
  }
}
