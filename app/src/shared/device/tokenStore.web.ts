import AsyncStorage from '@react-native-async-storage/async-storage';

const TOKEN_KEY = 'session-token';

export function readToken(): Promise<string | null> {
  return AsyncStorage.getItem(TOKEN_KEY);
}

export function keepToken(token: string): Promise<void> {
  return AsyncStorage.setItem(TOKEN_KEY, token);
}

export function forgetToken(): Promise<void> {
  return AsyncStorage.removeItem(TOKEN_KEY);
}
