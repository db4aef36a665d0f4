import { createContext, useCallback, useContext, useLayoutEffect, useState } from 'react';

/** Returns the function to call when the field becomes valid or unmounts. */
type RegisterInvalidField = () => () => void;

export const FormValidityContext = createContext<RegisterInvalidField | null>(null);

/** Provide registerInvalidField through FormValidityContext to the fields of the form. */
export function useFormValidity(): {
  hasInvalidField: boolean;
  registerInvalidField: RegisterInvalidField;
} {
  const [invalidFieldCount, setInvalidFieldCount] = useState(0);
  const registerInvalidField = useCallback(() => {
    setInvalidFieldCount(count => count + 1);
    return () => setInvalidFieldCount(count => count - 1);
  }, []);
  return { hasInvalidField: invalidFieldCount > 0, registerInvalidField };
}

export function useFieldValidity(isValid: boolean): void {
  const registerInvalidField = useContext(FormValidityContext);
  useLayoutEffect(
    () => (isValid ? undefined : registerInvalidField?.()),
    [isValid, registerInvalidField]
  );
}
