import type { Role } from '@tidecall/domain/schemas/accounts';
import type { Href } from 'expo-router';
import type { IconName } from '@/components/icon';
import type { Stage } from '@/features/session/session-slice';

type Outlined<Name> = Name extends `${infer Solid}-outline` ? Solid : never;

export interface Tab {
  /** Its file under `app/(tabs)`. */
  route: string;
  href: Href & string;
  name: string;
  icon: Outlined<IconName>;
  roles: readonly Stage[];
}

const MEMBERS: readonly Role[] = ['buyer', 'harvester', 'operator'];
const NEWCOMERS: readonly Stage[] = ['unnamed', 'waiting', 'setup'];

/** In the order shown. A role's first tab is its home. */
export const TABS: readonly Tab[] = [
  {
    route: '(buyer)/availability',
    href: '/availability',
    name: 'Availability',
    icon: 'fish',
    roles: ['buyer'],
  },
  { route: '(buyer)/cart', href: '/cart', name: 'Cart', icon: 'basket', roles: ['buyer'] },
  { route: '(buyer)/orders', href: '/orders', name: 'Orders', icon: 'cube', roles: ['buyer'] },
  {
    route: '(operator)/listings',
    href: '/listings',
    name: 'Listings',
    icon: 'pricetags',
    roles: ['operator'],
  },
  {
    route: '(operator)/aggregation',
    href: '/aggregation',
    name: 'Aggregation',
    icon: 'git-merge',
    roles: ['operator'],
  },
  {
    route: '(harvester)/requests',
    href: '/requests',
    name: 'Requests',
    icon: 'boat',
    roles: ['harvester'],
  },
  {
    route: '(harvester)/catches',
    href: '/catches',
    name: 'Catches',
    icon: 'fish',
    roles: ['harvester'],
  },
  {
    route: '(operator)/deliveries',
    href: '/deliveries',
    name: 'Deliveries',
    icon: 'cube',
    roles: ['operator'],
  },
  {
    route: 'invoices',
    href: '/invoices',
    name: 'Invoices',
    icon: 'receipt',
    roles: ['buyer', 'operator'],
  },
  {
    route: 'settings',
    href: '/settings',
    name: 'Settings',
    icon: 'settings',
    roles: ['buyer', 'harvester'],
  },
  { route: '(operator)/more', href: '/more', name: 'More', icon: 'grid', roles: ['operator'] },
];

/** Who may open each other file under `app`. Anyone else is sent home. */
export const PAGES: Record<string, readonly Stage[]> = {
  '(tabs)': MEMBERS,

  '(newcomer)/welcome': NEWCOMERS,
  '(newcomer)/waiting': ['waiting'],
  '(newcomer)/setup': ['setup'],
  account: [...NEWCOMERS, 'operator'],

  '(buyer)/listing/[id]': ['buyer'],
  '(buyer)/restaurant': ['buyer'],
  'order/[id]': ['buyer', 'operator'],
  'card/[id]': ['buyer', 'operator'],
  'invoice/[id]': ['buyer', 'operator'],
  '(operator)/stop/[id]': ['operator'],

  'request/[id]/index': ['harvester', 'operator'],
  'request/[id]/catch': ['harvester', 'operator'],
  'catch/[id]/index': ['harvester', 'operator'],
  'catch/[id]/correct': ['harvester', 'operator'],
  inbox: MEMBERS,

  '(operator)/listings/new': ['operator'],
  '(operator)/listings/[id]/index': ['operator'],
  '(operator)/listings/[id]/edit': ['operator'],
  '(operator)/listings/[id]/again': ['operator'],
  '(operator)/harvesters/index': ['operator'],
  '(operator)/harvesters/new': ['operator'],
  '(operator)/harvesters/[id]': ['operator'],
  '(operator)/people/index': ['operator'],
  '(operator)/people/[id]/harvester': ['operator'],
  '(operator)/restaurants/index': ['operator'],
  '(operator)/restaurants/[id]': ['operator'],
  '(operator)/unsent': ['operator'],
};

export function tabsOf(stage: Stage): Tab[] {
  return TABS.filter(({ roles }) => roles.includes(stage));
}

export function opensFor(path: string, stage: Stage): path is Href & string {
  const pages = Object.keys(PAGES).filter((route) => PAGES[route]?.includes(stage));
  return [...pages, ...tabsOf(stage).map(({ route }) => route)].some((route) => {
    const pattern = route.replace(/\(\w+\)\/?|\/index$/g, '').replace(/\[\w+\]/g, '[^/]+');
    return pattern !== '' && new RegExp(`^/${pattern}$`).test(path);
  });
}

const FIRST_STEPS: Partial<Record<Stage, Href>> = {
  unnamed: '/welcome',
  waiting: '/waiting',
  setup: '/setup',
};

export function homeOf(stage: Stage): Href {
  return tabsOf(stage)[0]?.href ?? FIRST_STEPS[stage] ?? '/sign-in';
}
