import { useState, type ReactElement, type ReactNode } from 'react';
import { FormValidityContext, useFormValidity } from '@/hooks/useFormValidity';
import { Button } from './Button';
import { DiscardDialog } from './ConfirmDialog';
import { Sheet, SheetContent, type SheetProps } from './Sheet';

type FormSheetProps = Pick<SheetProps, 'title' | 'subtitle' | 'children'> & {
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  hasUnsavedChanges: boolean;
  onSubmit: () => void;
  onClose: () => void;
  secondaryAction?: ReactNode;
};

/** A sheet that submits only while its fields are valid, and asks before it discards edits. */
export function FormSheet({
  submitLabel = 'Save',
  isSubmitDisabled,
  hasUnsavedChanges,
  onSubmit,
  onClose,
  children,
  secondaryAction,
  ...props
}: FormSheetProps): ReactElement {
  const { hasInvalidField, registerInvalidField } = useFormValidity();
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  return (
    <>
      <Sheet
        {...props}
        onClose={hasUnsavedChanges ? () => setIsDiscardOpen(true) : onClose}
        footer={
          <>
            {secondaryAction}
            <Button
              label={submitLabel}
              isDisabled={hasInvalidField || isSubmitDisabled}
              onPress={onSubmit}
              flexGrow={2}
            />
          </>
        }>
        <SheetContent>
          <FormValidityContext value={registerInvalidField}>{children}</FormValidityContext>
        </SheetContent>
      </Sheet>
      {isDiscardOpen && (
        <DiscardDialog
          message="What you entered has not been saved."
          onDiscard={onClose}
          onCancel={() => setIsDiscardOpen(false)}
        />
      )}
    </>
  );
}
