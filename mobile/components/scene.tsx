import { scenePicture, type SceneName } from '@tidecall/domain/pictures/scenes';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';
import { useWidthOf } from '@/hooks/use-width';
import { Drawing } from './drawing';
import { Column } from './layout';
import { PullToRefresh } from './pull-to-refresh';
import { TallSlab } from './slab';
import { Heading, Text } from './text';

interface Props {
  picture: SceneName;
  title: string;
  message: string;
  /** The next step. */
  children?: ReactNode;
}

export function SceneDrawing({ picture, size }: { picture: SceneName; size: number }): ReactNode {
  const { brandTint, brand, water, slab, add } = usePalette();
  const colours = { disc: brandTint, ink: brand, water, paper: slab, accent: add };
  return <Drawing picture={scenePicture(picture, colours)} size={size} />;
}

/** What stands where there is nothing to list: a picture, a sentence and the next step. */
export function Scene({ picture, title, message, children }: Props): ReactNode {
  const roomy = useWidthOf('phone');
  return (
    <Column gap="l" style={styles.scene}>
      <SceneDrawing picture={picture} size={roomy ? 160 : 112} />
      <Column gap="s" style={styles.words}>
        <Heading variant="heading" style={styles.centred}>
          {title}
        </Heading>
        <Text colour="muted" style={styles.centred}>
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

/** A scene as a screen's whole body. */
export function SceneSlab({
  onRefresh,
  ...props
}: Props & { onRefresh?: () => unknown }): ReactNode {
  return (
    <TallSlab>
      <ScrollView
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={styles.body}
      >
        <Scene {...props} />
      </ScrollView>
    </TallSlab>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center' },
  scene: { alignItems: 'center', padding: SPACE.xl, paddingBottom: 2 * SPACE.xl },
  words: { width: '100%', maxWidth: 320 },
  centred: { textAlign: 'center' },
});
