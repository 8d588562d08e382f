/** A year as typed, for the contract to check. Blank is no year. */
export function typedYear(typed: string): number | null {
  const plain = typed.normalize('NFKC').trim();
  return plain === '' ? null : Number(plain);
}
