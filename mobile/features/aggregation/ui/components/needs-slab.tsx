import type { Aggregation } from '@tidecall/domain/schemas/aggregation';
import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import { formatNearDay } from '@tidecall/domain/time-words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ContactFact } from '@/components/contact-fact';
import { FieldNote } from '@/components/field-note';
import { FirstFew } from '@/components/first-few';
import { Column, Row } from '@/components/layout';
import { Slab } from '@/components/slab';
import { Heading } from '@/components/text';
import { ResendButton } from '@/features/harvest/ui/components/resend-button';
import { useHarvesters } from '@/features/harvesters/hooks/use-harvesters';
import { useToday } from '@/hooks/use-clock';
import { RequestRow } from './request-row';

type Answering = { onAnswer: (request: HarvestRequest) => void };
type NeedProps = Aggregation['needs'][number] & Answering;

function WaysOut({ need, request, reachable, onAnswer }: NeedProps): ReactNode {
  const today = useToday();
  const mended = need === 'no_contact' && reachable;
  const answer = need !== 'no_catch' && (
    <Button
      fill
      kind={mended ? 'secondary' : 'primary'}
      label="Answer for them"
      onPress={() => onAnswer(request)}
    />
  );
  const record = request.harvestDay <= today && (
    <Button
      fill
      kind={answer ? 'secondary' : 'primary'}
      label="Record catch"
      onPress={() => router.navigate(`/request/${request.id}/catch`)}
    />
  );
  if (request.status !== 'failed') {
    return (
      <Row>
        {record}
        {answer}
      </Row>
    );
  }
  return (
    <Column gap="s">
      <Row>
        {reachable ? (
          <ResendButton request={request} kind={mended ? 'primary' : 'secondary'} />
        ) : (
          <Button
            fill
            kind="secondary"
            label="Edit harvester"
            onPress={() => router.navigate(`/harvesters/${request.harvesterId}`)}
          />
        )}
        {answer}
      </Row>
      {record && <Row>{record}</Row>}
    </Column>
  );
}

function Need({ phone, ...props }: NeedProps & { phone: string | null }): ReactNode {
  const { need, reason, request, reachable } = props;
  return (
    <Column gap="m" testID="need">
      <RequestRow request={request} detail={formatNearDay(request.harvestDay, useToday())} />
      {need === 'no_contact' && reachable ? (
        <Banner tone="brand" icon="mail-outline" message="We can reach them now. Send it again." />
      ) : (
        <Banner tone={request.status === 'failed' ? 'bad' : 'warning'} message={reason} />
      )}
      <ContactFact contact={phone} />
      <WaysOut {...props} />
    </Column>
  );
}

/** The requests that will go no further without the operator, each with the way out. */
export function NeedsSlab({
  overview,
  onAnswer,
}: Answering & { overview: Aggregation }): ReactNode {
  const { needs, needCount } = overview;
  const phones = new Map(useHarvesters().map(({ id, phone }) => [id, phone]));
  return (
    <Slab>
      <Heading>Needs you</Heading>
      <Column gap="xl">
        <FirstFew items={needs} count={5}>
          {(each) => (
            <Need
              key={each.request.id}
              {...each}
              phone={phones.get(each.request.harvesterId) ?? null}
              onAnswer={onAnswer}
            />
          )}
        </FirstFew>
      </Column>
      {needCount > needs.length && (
        <FieldNote hint={`Another ${needCount - needs.length} will show as you settle these.`} />
      )}
    </Slab>
  );
}
