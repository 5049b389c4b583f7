import { initialsOf } from '@tidecall/domain/words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, TARGET } from '@/constants/theme';
import { defineStyles } from '@/hooks/use-theme';
import { Column, Row } from './layout';
import { Text } from './text';

interface Props {
  name: string;
  /** Small grey lines under the name. */
  details: readonly (string | null)[];
  trailing?: ReactNode;
}

/** The row that stands for a person, a harvester or a restaurant. */
export function NameRow({ name, details, trailing }: Props): ReactNode {
  return (
    <Row gap="m">
      <View aria-hidden style={useStyles().tile}>
        <Text variant="price" colour="brand" allowFontScaling={false}>
          {initialsOf(name)}
        </Text>
      </View>
      <Column fill>
        <Text variant="strong">{name}</Text>
        <Text variant="caption" colour="muted">
          {details.filter(Boolean).join('\n')}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}

const useStyles = defineStyles((palette) => ({
  tile: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: palette.brandTint,
  },
}));
