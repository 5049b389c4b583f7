import { setStringAsync } from 'expo-clipboard';
import { toast } from './toast';

/** `what` starts the toast, as in "Order number copied." */
export async function copy(what: string, text: string): Promise<void> {
  if (await setStringAsync(text)) toast.success(`${what} copied.`);
  else toast.error("This browser wouldn't let us copy that.");
}
