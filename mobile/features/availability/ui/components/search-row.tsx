import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/badge';
import { IconButton } from '@/components/button';
import { Row } from '@/components/layout';
import { SearchBox } from '@/components/search-box';
import { useWidthOf } from '@/hooks/use-width';
import { activeFilters } from '../../filters';
import { useFilters } from './filters-provider';

interface Props {
  /** The filter sheet takes its options from the listings, so it cannot open before they load. */
  isLoaded: boolean;
  onOpenFilters: () => void;
}

export function SearchRow({ isLoaded, onOpenFilters }: Props): ReactNode {
  const { filters, updateFilters } = useFilters();
  const isDesktopWidth = useWidthOf('desktop');
  const isPhoneWidth = useWidthOf('phone');
  const activeCount = activeFilters(filters).length;
  return (
    <Row fill={isDesktopWidth}>
      <SearchBox
        label="Search availability"
        placeholder={isPhoneWidth ? 'Species, harvester or region' : 'Species or harvester'}
        text={filters.search}
        onChangeText={(search) => updateFilters({ search })}
      />
      <View>
        <IconButton
          kind="well"
          icon="options-outline"
          label={activeCount ? `Filter and sort, ${activeCount} on` : 'Filter and sort'}
          disabled={!isLoaded}
          onPress={onOpenFilters}
          style={styles.filterButton}
        />
        <Badge count={activeCount} style={styles.badge} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  filterButton: { minWidth: 46, minHeight: 46 },
  badge: { position: 'absolute', top: -4, right: -4 },
});
