import Constants from 'expo-constants';

const origin: string = Constants.expoConfig?.extra?.apiUrl ?? '';

/** With no address built in, the web app calls the server that it came from. */
export const API_URL = `${origin.replace(/\/$/, '')}/api`;
