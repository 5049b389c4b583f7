import { matcherFor } from '@tidecall/domain/search';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useWidthOf } from '@/hooks/use-width';
import { Column, Row } from './layout';
import { SearchBox } from './search-box';
import { Sheet } from './sheet';
import { Text } from './text';
import { Touch } from './touch';

interface PickOption {
  value: string;
  /** From `searchText`. */
  text: string;
  row: ReactNode;
}

export interface PickSheetProps {
  label: string;
  placeholder: string;
  options: readonly PickOption[];
  /** Offers what was typed as one more option, with this row. */
  typedRow?: (typed: string) => ReactNode;
  footer?: ReactNode;
  onPick: (value: string) => void;
  onClose: () => void;
}

const ROW_HEIGHT = 56;

/** A list to search and pick one from. Enter takes the first match. */
export function PickSheet({
  label,
  placeholder,
  options,
  typedRow,
  footer,
  onPick,
  onClose,
}: PickSheetProps): ReactNode {
  const [search, setSearch] = useState('');
  const atDesk = useWidthOf('desktop');
  // The sheet would otherwise shrink, and move its search box, at every letter.
  const minHeight = Math.min(options.length * ROW_HEIGHT, 0.75 * useWindowDimensions().height);

  const typed = search.trim();
  const found = matcherFor(typed);
  const isNew = !options.some(({ value }) => value.toLowerCase() === typed.toLowerCase());
  const offered = [
    ...options.filter(({ text }) => found(text)),
    ...(typedRow && typed && isNew ? [{ value: typed, row: typedRow(typed) }] : []),
  ];

  return (
    <Sheet title={label} footer={footer} onClose={onClose}>
      <Row>
        <SearchBox
          label={`Search ${label.toLowerCase()}`}
          placeholder={placeholder}
          autoFocus={atDesk}
          text={search}
          onChangeText={setSearch}
          onSubmitEditing={() => typed && offered[0] && onPick(offered[0].value)}
        />
      </Row>
      <Column gap="m" style={{ minHeight }}>
        {offered.map(({ value, row }) => (
          <Touch key={value} onPress={() => onPick(value)} style={styles.option}>
            {row}
          </Touch>
        ))}
        {offered.length === 0 && (
          <Text colour="muted">{typed ? 'Nothing matches.' : 'There are none yet.'}</Text>
        )}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ option: { borderRadius: RADIUS.control } });
