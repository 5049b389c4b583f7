import { AREA_NAMES } from '@tidecall/domain/service-area';
import type { ReactNode } from 'react';
import { NameRow } from '@/components/name-row';
import { RowLink } from '@/components/row-link';
import { Directory } from '@/features/desk/ui/components/directory';
import { useRestaurantsQuery } from '../../restaurant-api';
import { StandingTag } from '../components/standing-tag';

const EMPTY = {
  picture: 'basket',
  title: 'No restaurants yet',
  message: "Chefs sign in and set up their own. We'll tell you as each one joins.",
} as const;

export function RestaurantsScreen(): ReactNode {
  const query = useRestaurantsQuery();
  return (
    <Directory
      title="Restaurants"
      query={query}
      placeholder="Name, chef or address"
      wordsOf={({ name, ownerName, address, area }) => [name, ownerName, address, area]}
      empty={EMPTY}
    >
      {(restaurant) => (
        <RowLink to={`/restaurants/${restaurant.id}`}>
          <NameRow
            name={restaurant.name}
            details={[
              restaurant.ownerName,
              `${restaurant.address}, ${AREA_NAMES[restaurant.area]}`,
            ]}
            trailing={<StandingTag restaurant={restaurant} />}
          />
        </RowLink>
      )}
    </Directory>
  );
}
