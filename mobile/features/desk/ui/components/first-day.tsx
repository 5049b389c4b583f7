import { deskSchema, type Desk } from '@tidecall/domain/schemas/desk';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { SceneSlab } from '@/components/scene';
import { Text } from '@/components/text';
import { useHarvesters } from '@/features/harvesters/hooks/use-harvesters';
import { defineStyles } from '@/hooks/use-theme';

type Step = NonNullable<Desk['firstStep']>;

const STEPS = deskSchema.shape.firstStep.unwrap().options;

const WORDS: Record<Step, { name: string; detail: string }> = {
  add_harvester: { name: 'Add a harvester', detail: 'The boat or farm that fills the orders.' },
  vet_harvester: { name: 'Vet them', detail: 'Check their licence, then switch them on.' },
  publish_listing: { name: 'Publish a listing', detail: 'Restaurants can order from it at once.' },
};

function StepRow({ step, next }: { step: Step; next: Step }): ReactNode {
  const styles = useStyles();
  const place = STEPS.indexOf(step);
  const done = place < STEPS.indexOf(next);
  const due = step === next;
  return (
    <Row accessible role="listitem" gap="m">
      <View style={[styles.mark, done && styles.done, due && styles.due]}>
        {done ? (
          <Icon name="checkmark" colour="good" />
        ) : (
          <Text variant="strong" colour={due ? 'onFill' : 'muted'} allowFontScaling={false}>
            {place + 1}
          </Text>
        )}
      </View>
      <Column fill>
        <Text variant="strong" colour={due ? 'text' : 'muted'}>
          {WORDS[step].name}
        </Text>
        <Text variant="caption" colour={done ? 'good' : 'muted'}>
          {done ? 'Done' : WORDS[step].detail}
        </Text>
      </Column>
    </Row>
  );
}

/** Leads a new market to its first listing. */
export function FirstDay({ next }: { next: Step }): ReactNode {
  const styles = useStyles();
  const [first, second] = useHarvesters();
  const targets: Record<Step, Href> = {
    add_harvester: '/harvesters/new',
    vet_harvester: first && !second ? `/harvesters/${first.id}` : '/harvesters',
    publish_listing: '/listings/new',
  };
  return (
    <SceneSlab picture="lighthouse" title="Open your market" message="It takes three steps.">
      <Column gap="xl" style={styles.guide}>
        <Column role="list" gap="m">
          {STEPS.map((step) => (
            <StepRow key={step} step={step} next={next} />
          ))}
        </Column>
        <Button label={WORDS[next].name} onPress={() => router.navigate(targets[next])} />
      </Column>
    </SceneSlab>
  );
}

const useStyles = defineStyles((palette) => ({
  guide: { width: '100%', maxWidth: 320 },
  mark: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: palette.well,
  },
  done: { backgroundColor: palette.goodTint },
  due: { backgroundColor: palette.brandFill },
}));
