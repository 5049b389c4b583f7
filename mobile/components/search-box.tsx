import { LIMITS } from '@tidecall/domain/limits';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { IconButton } from './button';
import { Icon } from './icon';
import { Input, InputWell, type InputProps } from './input';

interface Props extends Pick<InputProps, 'autoFocus' | 'onSubmitEditing'> {
  label: string;
  placeholder: string;
  text: string;
  onChangeText: (text: string) => void;
}

/** Fills the row that it is in. */
export function SearchBox({ label, placeholder, text, onChangeText, ...props }: Props): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <InputWell focused={focused} style={styles.well}>
      <Icon name="search-outline" colour="muted" />
      <Input
        {...props}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={LIMITS.nameLength}
        value={text}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {text !== '' && (
        <IconButton
          label="Clear search"
          icon="close-circle"
          colour="muted"
          onPress={() => onChangeText('')}
        />
      )}
    </InputWell>
  );
}

const styles = StyleSheet.create({ well: { flex: 1, gap: SPACE.s, paddingLeft: SPACE.m } });
