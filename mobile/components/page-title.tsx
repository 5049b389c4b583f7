import type { ReactNode } from 'react';

/** Only a browser's window has a title. */
export const PageTitle: (props: { title: string }) => ReactNode = () => null;
