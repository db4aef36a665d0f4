import { useState, type ReactElement } from 'react';
import { FormSheet } from '@/components/common/FormSheet';
import { TextField } from '@/components/common/TextField';
import { MAX_SET_NAME_LENGTH, MAX_SITE_NOTE_LENGTH } from '@/domain/limits';

export type SetDetails = { name: string; siteNote: string };

type SetDetailsSheetProps = {
  title: string;
  subtitle?: string;
  submitLabel?: string;
  initialDetails: SetDetails;
  onSubmit: (details: SetDetails) => void;
  onClose: () => void;
};

export function SetDetailsSheet({
  initialDetails,
  onSubmit,
  ...props
}: SetDetailsSheetProps): ReactElement {
  const [name, setName] = useState(initialDetails.name);
  const [siteNote, setSiteNote] = useState(initialDetails.siteNote);
  return (
    <FormSheet
      {...props}
      hasUnsavedChanges={name !== initialDetails.name || siteNote !== initialDetails.siteNote}
      onSubmit={() => onSubmit({ name: name.trim(), siteNote: siteNote.trim() })}>
      <TextField
        isAutoFocused
        label="Set name"
        placeholder="Customer or machine"
        value={name}
        onChange={setName}
        maxLength={MAX_SET_NAME_LENGTH}
      />
      <TextField
        isOptional
        isMultiline
        label="Site note"
        placeholder="Where the machines are"
        value={siteNote}
        onChange={setSiteNote}
        maxLength={MAX_SITE_NOTE_LENGTH}
      />
    </FormSheet>
  );
}
