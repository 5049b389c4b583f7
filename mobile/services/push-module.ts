import type { PushChannel } from './push-channel';

/** Metro puts the module that TIDECALL_PUSH_MODULE names in place of this one. */
export const pushChannel: PushChannel | null = null;
