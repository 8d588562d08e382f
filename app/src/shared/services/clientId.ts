import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

export function newClientId(): string {
  return randomUUID();
}

/** One id for every try at creating one thing. Renew it after a success, if the form stays open. */
export function useClientId(): [clientId: string, renew: () => void] {
  const [clientId, setClientId] = useState(newClientId);
  return [clientId, () => setClientId(newClientId())];
}
