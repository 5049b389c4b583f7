import { StatusBar } from 'expo-status-bar';
import { useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '@/components/layout';
import { Page } from '@/components/screen';
import { Slab } from '@/components/slab';
import { SpeciesTile } from '@/components/species-tile';
import { Text } from '@/components/text';
import { Wordmark } from '@/components/wordmark';
import { RADIUS, SPACE } from '@/constants/theme';
import { defineStyles } from '@/hooks/use-theme';
import { useWidthOf } from '@/hooks/use-width';

const SHOWCASE = [
  { species: 'Chinook salmon', category: 'finfish' },
  { species: 'Dungeness crab', category: 'crustacean' },
  { species: 'Pacific oyster', category: 'shellfish' },
] as const;

const HEIGHT_FOR_PICTURES = 660;

/** The navy welcome around the sign-in form. */
export function FrontDoor({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const wide = useWidthOf('tablet');
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <Page title="Sign in" style={styles.page}>
      <StatusBar style="light" />
      <ScrollView
        ref={scroller}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        // The keyboard shortens this view, and the form is at its end.
        onLayout={() => scroller.current?.scrollToEnd()}
        contentContainerStyle={[styles.content, wide && styles.wideContent, { paddingTop: top }]}
      >
        <Column gap="m" style={[styles.pitch, !wide && styles.tallPitch]}>
          <Wordmark variant="hero" colour="onFill" />
          <Text variant="large" colour="onFill" style={styles.motto}>
            {'Order it today.\nWe catch it for you.'}
          </Text>
          {height >= HEIGHT_FOR_PICTURES && (
            <Row style={styles.showcase}>
              {SHOWCASE.map((of, index) => (
                <SpeciesTile
                  key={of.species}
                  of={of}
                  style={[styles.tile, index === 1 && styles.middleTile]}
                />
              ))}
            </Row>
          )}
        </Column>
        <Slab style={wide ? styles.card : [styles.drawer, { paddingBottom: SPACE.xl + bottom }]}>
          {children}
        </Slab>
      </ScrollView>
    </Page>
  );
}

const useStyles = defineStyles((palette) => ({
  page: { backgroundColor: palette.navy },
  content: { flexGrow: 1 },
  wideContent: { alignItems: 'center', justifyContent: 'center', paddingBottom: SPACE.xl },
  pitch: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xl,
  },
  tallPitch: { flexGrow: 1 },
  motto: { textAlign: 'center' },
  showcase: { width: '100%', maxWidth: 360, alignItems: 'flex-start', marginTop: SPACE.xl },
  tile: { flex: 1, height: 108, padding: 6, borderRadius: RADIUS.slab },
  middleTile: { marginTop: SPACE.xl },
  drawer: {
    padding: 20,
    paddingTop: SPACE.xl,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  card: { width: 440, padding: SPACE.xl },
}));
