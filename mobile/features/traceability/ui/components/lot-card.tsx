import { dayOf } from '@tidecall/domain/calendar';
import type { Lot } from '@tidecall/domain/schemas/harvest';
import { formatLongDay, formatTime } from '@tidecall/domain/time-words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Abreast } from '@/components/abreast';
import { Fact } from '@/components/fact';
import { Column } from '@/components/layout';
import { ScientificName } from '@/components/scientific-name';
import { SpeciesTile } from '@/components/species-tile';
import { Heading } from '@/components/text';
import { RADIUS, SPACE } from '@/constants/theme';
import { defineStyles } from '@/hooks/use-theme';
import { LotStub } from './lot-stub';

export function LotCard({ lot, servedAt }: { lot: Lot; servedAt?: string }): ReactNode {
  const styles = useStyles();
  const { harvesterName, vessel } = lot;
  const at = Date.parse(lot.harvestedAt);
  return (
    <View style={styles.card}>
      <SpeciesTile of={lot} style={styles.picture} />
      <Column gap="m" style={styles.story}>
        <Column>
          <Heading variant="title">{lot.species}</Heading>
          <ScientificName species={lot.species} />
        </Column>
        <Abreast least={250}>
          <Fact icon="location-outline" label="Where" value={lot.area} />
          <Fact icon="fish-outline" label="How" value={lot.method} />
          <Fact
            icon="boat-outline"
            label="Who"
            value={harvesterName.includes(vessel) ? harvesterName : `${harvesterName}, ${vessel}`}
          />
          <Fact
            icon="calendar-outline"
            label={`When · ${formatTime(at)}`}
            value={formatLongDay(dayOf(at))}
          />
        </Abreast>
      </Column>
      <LotStub code={lot.code} servedAt={servedAt} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.well,
    borderWidth: 1,
    borderColor: palette.line,
  },
  picture: { width: '100%', height: 180, padding: SPACE.s, borderRadius: 0 },
  story: { padding: SPACE.l },
}));
