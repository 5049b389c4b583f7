import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Column, Row } from '@/components/layout';
import { Path, Svg } from '@/components/svg';
import { Text } from '@/components/text';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';

/** The foot of a card, below a perforation as on a ticket. */
export function LotStub({ code, servedAt }: { code: string; servedAt?: string }): ReactNode {
  return (
    <>
      <Svg aria-hidden width="100%" height={2}>
        <Path d="M0 1H4000" stroke={usePalette().line} strokeWidth={2} strokeDasharray="6 4" />
      </Svg>
      <Row style={styles.stub}>
        <Column fill>
          <Text variant="caption" colour="muted">
            Lot
          </Text>
          <Text selectable variant="price" colour="brand">
            {code}
          </Text>
          {servedAt !== undefined && (
            <Text variant="caption" colour="muted">{`Harvested to order for ${servedAt}`}</Text>
          )}
        </Column>
        <View accessible role="img" aria-label={`QR code of lot ${code}`} style={styles.code}>
          {/* Black on a white margin in the dark too, as scanners need. */}
          <QRCode value={code} size={108} quietZone={16} />
        </View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  stub: { padding: SPACE.s, paddingLeft: SPACE.l },
  code: { overflow: 'hidden', borderRadius: RADIUS.chip },
});
