import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { useOnline } from '@/hooks/use-online';
import { SHARE_LABEL } from '@/services/pdf';
import { useTakePdfMutation, type PdfJob } from '../../documents-api';

const LABELS = { print: 'Print', share: SHARE_LABEL, save: 'Download PDF' };

export function PdfButton({ main, ...job }: PdfJob & { main?: boolean }): ReactNode {
  const [takePdf, { isLoading }] = useTakePdfMutation();
  const online = useOnline();
  return (
    <Button
      fill
      kind={main ? 'primary' : 'secondary'}
      label={LABELS[job.act]}
      disabled={!online}
      busy={isLoading}
      onPress={() => takePdf(job)}
    />
  );
}
