import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { countCharacters } from '@/domain/text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFieldValidity } from '@/hooks/useFormValidity';
import { useImmediateText } from '@/hooks/useImmediateText';
import { RADII, SIZES } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';
import { COMPACT_FONT_SCALE, Text } from './Text';

/** What the keyboard's Done key calls, while the form is valid. */
export const FormSubmitContext = createContext<(() => void) | undefined>(undefined);

type TextFieldProps = {
  label: string;
  value: string;
  onChange: (value: string) => void;
  /** Longer text is an error and is not cut, so that pasted text is never lost silently. */
  maxLength: number;
  placeholder?: string;
  isOptional?: boolean;
  isMultiline?: boolean;
  isAutoFocused?: boolean;
};

export function TextField({
  label,
  value,
  onChange,
  maxLength,
  placeholder,
  isOptional = false,
  isMultiline,
  isAutoFocused,
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const textProps = useImmediateText(value, onChange);
  const submitForm = useContext(FormSubmitContext);
  const length = countCharacters(value.trim());
  const error = length > maxLength ? `Use ${maxLength} characters or fewer.` : null;
  const emptyHint = isOptional ? 'Optional' : 'Required';
  useFieldValidity(!error && (length > 0 || isOptional));
  useAnnouncement(error);

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label">{label}</Text>
        <Text variant="caption" color={error ? 'danger' : 'textMuted'}>
          {length === 0 ? emptyHint : `${length}/${maxLength}`}
        </Text>
      </View>
      <TextInput
        mode="outlined"
        aria-label={label}
        {...textProps}
        onSubmitEditing={submitForm}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        placeholder={placeholder}
        error={error !== null}
        multiline={isMultiline}
        autoFocus={isAutoFocused}
        selectTextOnFocus={isAutoFocused}
        outlineStyle={styles.outline}
        contentStyle={isMultiline && styles.multilineContent}
        style={[!isMultiline && styles.singleLine, { backgroundColor: colors.surface }]}
      />
      {error && (
        <Text variant="caption" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADII.control },
  singleLine: { height: SIZES.button },
  multilineContent: { minHeight: 84, paddingTop: 14, paddingBottom: 14 },
});
