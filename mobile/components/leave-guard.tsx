import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { ConfirmSheet } from './confirm-sheet';
import { goBack } from './screen';

/** For a form that is a screen: asks before unsaved typing is left, and goes back once it is saved. */
export function LeaveGuard({ dirty, saved }: { dirty: boolean; saved: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(dirty && !saved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (saved) goBack();
  }, [saved]);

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
