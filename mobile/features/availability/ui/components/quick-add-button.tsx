import type { Listing } from '@tidecall/domain/schemas/listings';
import { readQuantity } from '@tidecall/domain/typed-number';
import { UNIT_WORDS } from '@tidecall/domain/units';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/button';
import { Text } from '@/components/text';
import { Touch } from '@/components/touch';
import { RADIUS, SPACE, TARGET } from '@/constants/theme';
import { selectCartLine } from '@/features/cart/cart-slice';
import { useOnline } from '@/hooks/use-online';
import { defineStyles } from '@/hooks/use-theme';
import { useStored } from '@/store/hooks';

export const QUICK_ADD_WIDTH = 52;

/** The yellow plus in a card's corner, which shows the quantity once some is in the cart. */
export function QuickAddButton({
  listing,
  onPress,
}: {
  listing: Listing;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const quantity = useStored((state) => selectCartLine(state, listing.id)?.quantity);
  const disabled = !useOnline();

  if (quantity === undefined) {
    return (
      <IconButton
        kind="add"
        icon="add"
        label={`Add ${listing.species}`}
        disabled={disabled}
        onPress={onPress}
        style={styles.corner}
      />
    );
  }
  const qty = readQuantity(quantity, listing.unit).value;
  const words = qty === undefined ? 'In cart' : `${qty} ${UNIT_WORDS[listing.unit].short}`;
  return (
    <Touch
      aria-label={`${words} of ${listing.species} in your cart. Change`}
      disabled={disabled}
      onPress={onPress}
      style={[styles.corner, styles.inCart]}
    >
      <Text variant="label" colour="onFill" maxFontSizeMultiplier={1.2} style={styles.words}>
        {words}
      </Text>
    </Touch>
  );
}

const useStyles = defineStyles((palette) => ({
  corner: { position: 'absolute', right: 0, bottom: 0 },
  inCart: {
    minWidth: TARGET,
    maxWidth: QUICK_ADD_WIDTH,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: palette.brandFill,
  },
  words: { textAlign: 'center' },
}));
