/** The app's half of the local push channel. `npm run dev` builds it into the app. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';
import { Platform } from 'react-native';
import { API_URL } from '../../mobile/services/api-url';
import { isOnline } from '../../mobile/services/connection';
import type { PushChannel } from '../../mobile/services/push-channel';
import { PUSH_PATH } from './path';

const TOKEN_KEY = 'tidecall.dev-push';
const RECONNECT_EVERY = 2000;

let token: string | null = null;

/** A browser is really asked. A phone has no such permission without a push library. */
async function isAllowed(): Promise<boolean> {
  if (Platform.OS !== 'web') return true;
  return 'Notification' in window && (await Notification.requestPermission()) === 'granted';
}

function socketUrl(): string {
  const { origin } = Platform.OS === 'web' ? window.location : new URL(API_URL);
  return `${origin.replace(/^http/, 'ws')}${PUSH_PATH}${token}`;
}

export const pushChannel: PushChannel = {
  async register() {
    if (!(await isAllowed())) return null;
    token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? nanoid();
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return token;
  },

  onMessage(handler) {
    function connect(): WebSocket {
      const opened = new WebSocket(socketUrl());
      opened.onmessage = ({ data }) => handler(JSON.parse(data));
      return opened;
    }
    let socket = connect();
    const timer = setInterval(() => {
      if (socket.readyState === WebSocket.CLOSED && isOnline()) socket = connect();
    }, RECONNECT_EVERY);
    return () => {
      clearInterval(timer);
      socket.close();
    };
  },
};
