import { formatContact } from '@tidecall/domain/contact';
import type { StuckLetter } from '@tidecall/domain/schemas/letters';
import { formatMoment } from '@tidecall/domain/time-words';
import { countOf } from '@tidecall/domain/words';
import type { ReactNode } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Fact } from '@/components/fact';
import { Row } from '@/components/layout';
import { Slab } from '@/components/slab';
import { Text } from '@/components/text';
import { useToday } from '@/hooks/use-clock';
import { useOnline } from '@/hooks/use-online';
import { toast } from '@/services/toast';
import { useRetryLetterMutation } from '../../unsent-api';

interface Props {
  letter: StuckLetter;
  onDiscard: () => void;
}

export function LetterSlab({ letter, onDiscard }: Props): ReactNode {
  const { id, recipient, subject, reason, attempts, nextTryAt } = letter;
  const disabled = !useOnline();
  const nextTry = formatMoment(Date.parse(nextTryAt), useToday());
  const [retryLetter, retrying] = useRetryLetterMutation();

  const retry = async (): Promise<void> => {
    const { data } = await retryLetter(id);
    if (data?.sent) toast.success('Sent.');
    else if (data) toast.error('It still could not be sent.');
  };
  return (
    <Slab testID="letter-slab">
      <Fact icon="mail-outline" label={`To ${formatContact(recipient)}`} value={subject} />
      <Banner tone="bad" message={reason} />
      <Text variant="caption" colour="muted">
        {`${countOf(attempts, 'try', 'tries')} so far · next ${nextTry}`}
      </Text>
      <Row>
        <Button fill kind="caution" label="Discard" disabled={disabled} onPress={onDiscard} />
        <Button
          fill
          label="Try now"
          disabled={disabled}
          busy={retrying.isLoading && retrying.originalArgs === id}
          onPress={retry}
        />
      </Row>
    </Slab>
  );
}
