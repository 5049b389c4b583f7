import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import { asSentence } from '@tidecall/domain/words';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { announce } from '@/services/announce';
import { useResendRequestMutation } from '../../harvest-api';

export function ResendButton({
  request,
  kind,
}: {
  request: HarvestRequest;
  kind: 'primary' | 'secondary';
}): ReactNode {
  const [resend, { isLoading }] = useResendRequestMutation();
  const done = asSentence(`Sent again to ${request.harvesterName}`);
  return (
    <Button
      fill
      kind={kind}
      label="Send again"
      busy={isLoading}
      onPress={() => announce(resend(request.id), done)}
    />
  );
}
