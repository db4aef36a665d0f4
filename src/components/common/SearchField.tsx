import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useImmediateText } from '@/hooks/useImmediateText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PlainInput } from './PlainInput';

type SearchFieldProps = {
  label: string;
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
};

export function SearchField({
  label,
  placeholder,
  query,
  onChange,
}: SearchFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const textProps = useImmediateText(query, onChange);
  return (
    <View
      className={`flex-row items-center gap-2 rounded-control border bg-surface pl-3 ${
        isFocused ? 'border-primary' : 'border-border'
      }`}>
      <Icon name="search-outline" size={20} color="textMuted" />
      <PlainInput
        variant="body"
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        {...textProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="flex-1"
      />
      {query !== '' && (
        <IconButton icon="close-circle" label="Clear search" onPress={() => onChange('')} />
      )}
    </View>
  );
}
