import Constants from 'expo-constants';

const DEV_SERVER_PORT = 3000;
const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

/** Without the setting, a development build looks on the computer that serves its JavaScript. */
export const serverUrl: string = (
  process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${metroHost}:${DEV_SERVER_PORT}`
).replace(/\/$/, '');
