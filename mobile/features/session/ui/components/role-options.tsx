import type { Role } from '@tidecall/domain/schemas/accounts';
import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/components/icon';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { Touch } from '@/components/touch';
import { RADIUS, SPACE } from '@/constants/theme';
import { defineStyles } from '@/hooks/use-theme';

const OPTIONS: { role: Role; icon: IconName; name: string; detail: string }[] = [
  {
    role: 'buyer',
    icon: 'restaurant-outline',
    name: 'I buy for a restaurant',
    detail: 'Start ordering in a minute.',
  },
  {
    role: 'harvester',
    icon: 'boat-outline',
    name: 'I harvest',
    detail: 'The market vets you first.',
  },
  {
    role: 'operator',
    icon: 'clipboard-outline',
    name: 'I work here',
    detail: 'A colleague lets you in.',
  },
];

export function RoleOptions({
  chosen,
  onChoose,
}: {
  chosen: Role;
  onChoose: (role: Role) => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="s" role="radiogroup" aria-label="What brings you here?">
      {OPTIONS.map(({ role, icon, name, detail }) => {
        const checked = role === chosen;
        return (
          <Touch
            key={role}
            role="radio"
            aria-checked={checked}
            onPress={() => onChoose(role)}
            style={[styles.option, checked && styles.checked]}
          >
            <Icon name={icon} size={26} colour="brand" />
            <Column fill>
              <Text variant="lead">{name}</Text>
              <Text colour="muted">{detail}</Text>
            </Column>
            <Icon
              name={checked ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              colour={checked ? 'brand' : 'muted'}
            />
          </Touch>
        );
      })}
    </Column>
  );
}

const useStyles = defineStyles((palette) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    padding: SPACE.l,
    borderRadius: RADIUS.well,
    borderWidth: 1,
    borderColor: palette.line,
  },
  checked: { borderColor: palette.brand, backgroundColor: palette.brandTint },
}));
