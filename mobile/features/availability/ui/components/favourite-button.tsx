import type { ReactNode } from 'react';
import { IconButton } from '@/components/button';
import type { TouchProps } from '@/components/touch';
import type { Colour } from '@/constants/theme';
import { tapFeedback } from '@/services/haptics';
import { useStored, useStoreDispatch } from '@/store/hooks';
import { favouriteToggled, selectFavourites } from '../../favourites-slice';
import { keyOfSpecies } from '../../match-listings';

interface Props extends Pick<TouchProps, 'style'> {
  species: string;
  /** Of the empty heart. */
  colour?: Colour;
}

export function FavouriteButton({ species, colour, style }: Props): ReactNode {
  const dispatch = useStoreDispatch();
  const favourite = useStored((state) => selectFavourites(state).includes(keyOfSpecies(species)));
  return (
    <IconButton
      role="checkbox"
      aria-checked={favourite}
      label={`Favourite ${species}`}
      icon={favourite ? 'heart' : 'heart-outline'}
      colour={favourite ? 'urgent' : colour}
      onPress={() => {
        tapFeedback();
        dispatch(favouriteToggled(species));
      }}
      style={style}
    />
  );
}
