import { searchText } from '@tidecall/domain/search';
import { AREA_NAMES } from '@tidecall/domain/service-area';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { NameRow } from '@/components/name-row';
import { PickSheet } from '@/components/pick-sheet';
import { Text } from '@/components/text';
import { Touch } from '@/components/touch';
import { RADIUS, SPACE, TARGET } from '@/constants/theme';
import { useRestaurantsQuery } from '@/features/restaurant/restaurant-api';
import { defineStyles } from '@/hooks/use-theme';

const ALL = 'All restaurants';

interface Props {
  chosenId?: string;
  onChoose: (id?: string) => void;
}

export function RestaurantFilter({ chosenId, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const { data, refetch } = useRestaurantsQuery();
  const [picking, setPicking] = useState(false);
  const restaurants = data?.items ?? [];
  const shown = chosenId
    ? (restaurants.find(({ id }) => id === chosenId)?.name ?? 'One restaurant')
    : ALL;

  const open = (): void => {
    void refetch();
    setPicking(true);
  };
  const choose = (id?: string): void => {
    setPicking(false);
    onChoose(id);
  };

  return (
    <>
      <Touch
        aria-label={`Showing ${shown}`}
        onPress={open}
        style={[styles.opener, Boolean(chosenId) && styles.chosen]}
      >
        <Text variant="strong" colour="brand" numberOfLines={1} style={styles.name}>
          {shown}
        </Text>
        <Icon name="chevron-down" size={16} colour="brand" />
      </Touch>
      {picking && (
        <PickSheet
          label="Restaurant"
          placeholder="Name or address"
          options={restaurants.map(({ id, name, address, area }) => ({
            value: id,
            text: searchText(`${name} ${address} ${area}`),
            row: <NameRow name={name} details={[`${address}, ${AREA_NAMES[area]}`]} />,
          }))}
          footer={<Button fill kind="secondary" label={ALL} onPress={() => choose()} />}
          onPick={choose}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  opener: {
    minHeight: TARGET,
    maxWidth: '56%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.control,
    backgroundColor: palette.well,
  },
  chosen: { backgroundColor: palette.brandTint },
  name: { flexShrink: 1 },
}));
