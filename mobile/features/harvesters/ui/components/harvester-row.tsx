import type { Harvester } from '@tidecall/domain/schemas/harvesters';
import type { ReactNode } from 'react';
import { NameRow } from '@/components/name-row';
import { Tag } from '@/components/tag';

export function HarvesterRow({ harvester }: { harvester: Harvester }): ReactNode {
  const { publicName, vessel, licenceRef, vetted, userId } = harvester;
  return (
    <NameRow
      name={publicName}
      details={[vessel, userId ? licenceRef : `${licenceRef} · No e-mail`]}
      trailing={<Tag label={vetted ? 'Vetted' : 'Not vetted'} tone={vetted ? 'good' : 'warning'} />}
    />
  );
}
