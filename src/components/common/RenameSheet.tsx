import { useState, type ReactElement } from 'react';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';

type RenameSheetProps = {
  title: string;
  subtitle?: string;
  label: string;
  initialName: string;
  maxLength?: number;
  isOptional?: boolean;
  /** Receives the trimmed name. The caller closes the sheet once it is saved. */
  onSubmit: (name: string) => void;
  onClose: () => void;
};

export function RenameSheet({
  label,
  initialName,
  maxLength = MAX_NAME_LENGTH,
  isOptional,
  onSubmit,
  ...props
}: RenameSheetProps): ReactElement {
  const [name, setName] = useState(initialName);
  return (
    <FormSheet
      {...props}
      hasUnsavedChanges={name !== initialName}
      onSubmit={() => onSubmit(name.trim())}>
      <TextField
        isAutoFocused
        label={label}
        value={name}
        onChange={setName}
        maxLength={maxLength}
        isOptional={isOptional}
      />
    </FormSheet>
  );
}
