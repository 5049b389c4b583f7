import NetInfo from '@react-native-community/netinfo';
import { API_URL } from './api-url';
import { isOnline, setOnline } from './connection';
import { send } from './http';

const RETRY_EVERY = 3000;

/** Goes offline with the device's network, and back online as soon as the server answers. */
export function watchNetwork(): () => void {
  let connected = true;
  let probing = false;
  const probe = (): void => {
    if (!connected || isOnline()) return;
    probing = true;
    void send({ url: '/health' }).then(() => (probing = false));
  };

  // Left alone, NetInfo probes a Google address. Only our own server's answers matter here.
  NetInfo.configure({ reachabilityUrl: `${API_URL}/health`, reachabilityShouldRun: () => false });
  const stopListening = NetInfo.addEventListener((state) => {
    connected = state.isConnected !== false;
    if (connected) probe();
    else setOnline(false);
  });
  const timer = setInterval(() => !probing && probe(), RETRY_EVERY);

  return () => {
    stopListening();
    clearInterval(timer);
  };
}
