import { useEffect } from 'react';
import { useChangeProfileMutation } from '@/features/session/session-api';
import { useOnline } from '@/hooks/use-online';
import { pushChannel } from '@/services/push-module';
import { toast } from '@/services/toast';
import { api } from '@/store/api';
import { useStored, useStoreDispatch } from '@/store/hooks';
import { registerDevice, selectDeviceToken } from '../push-slice';

/** Registers this device for the person signed in, and announces each message. */
export function usePush(): void {
  const dispatch = useStoreDispatch();
  const token = useStored(selectDeviceToken);
  const online = useOnline();
  const [changeProfile, { isSuccess: saved }] = useChangeProfileMutation();

  useEffect(() => void dispatch(registerDevice()), [dispatch]);

  // A person has one token, so the device that they opened last gets their messages.
  useEffect(() => {
    if (token && online && !saved) void changeProfile({ pushToken: token });
  }, [token, online, saved, changeProfile]);

  // Until it is saved, the token may still belong to whoever used this device before.
  useEffect(() => {
    if (!saved) return undefined;
    return pushChannel?.onMessage(({ title }) => {
      toast.info(title);
      dispatch(api.util.invalidateTags(['Notice']));
    });
  }, [saved, dispatch]);
}
