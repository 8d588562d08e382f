import { LIMITS } from '@creative-network/contract';

/** "Mira Léns" gives `mira_lens`. A name with no Latin letters gives nothing. */
export function suggestHandle(name: string): string {
  const plain = name.normalize('NFKD').replace(/[\u0300-\u036f'’]/g, '');
  const words = plain.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return words.join('_').slice(0, LIMITS.handleMax);
}
