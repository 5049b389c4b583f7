import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { router, type Href } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { askBeforeUnloading } from '@/services/page-exits';
import { ConfirmSheet } from './confirm-sheet';
import { goBack } from './screen';

interface Props {
  dirty: boolean;
  saved: boolean;
  /** Where to go once it is saved, if not one screen back. */
  backTo?: Href & string;
}

/** For a form that is a screen: asks before unsaved typing is left, and goes back once it is saved. */
export function LeaveGuard({ dirty, saved, backTo }: Props): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const atStake = dirty && !saved;
  usePreventRemove(atStake, ({ data }) => setLeaving(data.action));
  useEffect(() => (atStake ? askBeforeUnloading() : undefined), [atStake]);
  useEffect(() => {
    if (saved && backTo) router.dismissTo(backTo);
    else if (saved) goBack();
  }, [saved, backTo]);

  if (!leaving) return null;
  return (
    <ConfirmSheet
      title="Leave without saving?"
      message="What you have changed here will be lost."
      keepLabel="Keep editing"
      confirmLabel="Leave"
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
