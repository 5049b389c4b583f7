import type { Day } from '@tidecall/domain/calendar';
import { publishFault } from '@tidecall/domain/listing-rules';
import { formatUnitPrice } from '@tidecall/domain/money';
import type { Listing } from '@tidecall/domain/schemas/listings';
import { formatCutoff, formatDay, formatWeekday } from '@tidecall/domain/time-words';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/layout';
import { Meter } from '@/components/meter';
import { RowLink } from '@/components/row-link';
import { SpeciesRow, SpeciesTile } from '@/components/species-tile';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { SPACE } from '@/constants/theme';
import { useClock } from '@/hooks/use-clock';
import { holdsOrders, orderedWords, STATUS_TAGS } from '../../listing-words';

interface Props {
  listing: Listing;
  vetted: boolean;
  today: Day;
}

/** What stops a draft from being published. */
function HoldUp({ listing, vetted }: Omit<Props, 'today'>): ReactNode {
  const message = useClock((now) => publishFault(listing, vetted, now)?.message ?? null);
  if (!message) return null;
  return (
    <Text variant="label" colour="warning">
      {message}
    </Text>
  );
}

function Progress({ listing, vetted }: Omit<Props, 'today'>): ReactNode {
  if (listing.status === 'draft') return <HoldUp listing={listing} vetted={vetted} />;
  return holdsOrders(listing) && <Meter part={listing.reservedQty} whole={listing.estQty} />;
}

export const ListingRow = memo(function ListingRow({ listing, vetted }: Props): ReactNode {
  const price = formatUnitPrice(listing.pricePerUnit, listing.unit);
  return (
    <RowLink testID="listing-row" to={`/listings/${listing.id}`} style={styles.row}>
      <SpeciesTile of={listing} />
      <Column fill>
        <Row>
          <Text variant="strong" style={styles.name}>
            {listing.species}
          </Text>
          <Tag {...STATUS_TAGS[listing.status]} />
        </Row>
        <Text variant="caption" colour="muted" numberOfLines={1}>
          {`${formatWeekday(listing.harvestDay)} · ${price} · ${listing.harvesterName}`}
        </Text>
        <Text variant="caption" colour="muted">
          {orderedWords(listing)}
        </Text>
        <Progress listing={listing} vetted={vetted} />
      </Column>
    </RowLink>
  );
});

function Cell({ value, detail }: { value: string; detail: string }): ReactNode {
  return (
    <View style={styles.cell}>
      <Text>{value}</Text>
      <Text variant="caption" colour="muted">
        {detail}
      </Text>
    </View>
  );
}

/** The same on a desktop, in columns. */
export const WideListingRow = memo(function WideListingRow(props: Props): ReactNode {
  const { listing, vetted, today } = props;
  return (
    <RowLink testID="listing-row" to={`/listings/${listing.id}`} style={styles.wideRow}>
      <View style={styles.species}>
        <SpeciesRow of={listing} details={[listing.form]} />
      </View>
      <Cell value={listing.harvesterName} detail={listing.region} />
      <Cell
        value={formatDay(listing.harvestDay)}
        detail={`Cutoff ${formatCutoff(Date.parse(listing.cutoffAt), today)}`}
      />
      <Text variant="strong" colour="brand" style={styles.price}>
        {formatUnitPrice(listing.pricePerUnit, listing.unit)}
      </Text>
      <View style={styles.cell}>
        <Text variant="caption">{orderedWords(listing)}</Text>
        <Progress listing={listing} vetted={vetted} />
      </View>
      <View style={styles.status}>
        <Tag {...STATUS_TAGS[listing.status]} />
      </View>
    </RowLink>
  );
});

const COLUMNS = [
  ['Catch', 'species'],
  ['Harvester', 'cell'],
  ['Harvest day', 'cell'],
  ['Price', 'price'],
  ['Orders', 'cell'],
  ['Status', 'status'],
] as const;

export function ColumnNames(): ReactNode {
  return (
    <View aria-hidden style={[styles.wideRow, styles.names]}>
      {COLUMNS.map(([name, column]) => (
        <Text key={name} variant="label" colour="muted" style={styles[column]}>
          {name}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  name: { flex: 1 },
  wideRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.l },
  names: { paddingHorizontal: SPACE.l, paddingTop: SPACE.m },
  species: { flex: 5 },
  cell: { flex: 4 },
  price: { width: 104 },
  status: { width: 88, alignItems: 'flex-start' },
});
