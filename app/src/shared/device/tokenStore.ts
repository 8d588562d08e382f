import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { deviceKey } from './deviceKey';

const TOKEN_KEY = 'session-token';
const INSTALL_MARKER = deviceKey('installed');

export async function readToken(): Promise<string | null> {
  // The iOS keychain can outlive a reinstall. AsyncStorage cannot.
  if (await AsyncStorage.getItem(INSTALL_MARKER)) return SecureStore.getItemAsync(TOKEN_KEY);
  await forgetToken();
  return null;
}

export async function keepToken(token: string): Promise<void> {
  await SecureStore.setItemAsync(TOKEN_KEY, token);
  await AsyncStorage.setItem(INSTALL_MARKER, 'yes');
}

export function forgetToken(): Promise<void> {
  return SecureStore.deleteItemAsync(TOKEN_KEY);
}
