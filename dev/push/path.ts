/** On the app's own origin, the only one that its content security policy lets it connect to. */
export const PUSH_PATH = '/api/dev-push/';
