import { useState, type ReactElement, type ReactNode } from 'react';
import { FormValidityContext, useFormValidity } from '@/hooks/useFormValidity';
import { Button } from './Button';
import { DiscardDialog } from './ConfirmDialog';
import { Sheet, SheetContent, type SheetProps } from './Sheet';
import { FormSubmitContext } from './TextField';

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
  const canSubmit = !hasInvalidField && !isSubmitDisabled;
  return (
    <>
      <Sheet
        {...props}
        onClose={hasUnsavedChanges ? () => setIsDiscardOpen(true) : onClose}
        footer={
          <>
            {secondaryAction}
            <Button label={submitLabel} isDisabled={!canSubmit} onPress={onSubmit} flexGrow={2} />
          </>
        }>
        <SheetContent>
          <FormValidityContext value={registerInvalidField}>
            <FormSubmitContext value={canSubmit ? onSubmit : undefined}>
              {children}
            </FormSubmitContext>
          </FormValidityContext>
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
