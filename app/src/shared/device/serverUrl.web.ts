/** The server serves the web build itself. Only in development does Metro serve it from another port. */
export const serverUrl: string = (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || window.location.origin;
