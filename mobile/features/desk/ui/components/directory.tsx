import { matcherFor, searchText } from '@tidecall/domain/search';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Row } from '@/components/layout';
import { Loaded, type Query } from '@/components/loaded';
import { RowList } from '@/components/row-list';
import { SceneSlab, type Scene } from '@/components/scene';
import { Screen } from '@/components/screen';
import { SearchBox } from '@/components/search-box';
import { RowsSkeleton } from '@/components/skeleton';
import { useWidthOf } from '@/hooks/use-width';

interface Props<T> {
  title: string;
  action?: ReactNode;
  query: Query<{ items: T[] }>;
  placeholder: string;
  /** What a search looks through. */
  wordsOf: (item: T) => (string | null)[];
  empty: ComponentProps<typeof Scene>;
  children: (item: T) => ReactNode;
}

/** A screen of those whom the market deals with, to search and open. */
export function Directory<T extends { id: string }>({
  title,
  action,
  query,
  placeholder,
  wordsOf,
  empty,
  children,
}: Props<T>): ReactNode {
  const [search, setSearch] = useState('');
  const columns = useWidthOf('desktop') ? 2 : 1;
  const found = matcherFor(search);
  const them = title.toLowerCase();

  const searchBox = query.currentData?.items.length !== 0 && (
    <Row>
      <SearchBox
        label={`Search ${them}`}
        placeholder={placeholder}
        text={search}
        onChangeText={setSearch}
      />
    </Row>
  );
  return (
    <Screen
      back
      title={title}
      action={action}
      header={searchBox}
      updatedAt={query.fulfilledTimeStamp}
    >
      <Loaded query={query} what={`the ${them}`} skeleton={<RowsSkeleton slabs={[5]} />}>
        {({ items }) =>
          items.length === 0 ? (
            <SceneSlab {...empty} onRefresh={query.refetch} />
          ) : (
            <RowList
              matches={items.filter((item) => found(searchText(wordsOf(item).join(' '))))}
              view={search}
              columns={columns}
              onShowAll={() => setSearch('')}
              onRefresh={query.refetch}
            >
              {children}
            </RowList>
          )
        }
      </Loaded>
    </Screen>
  );
}
