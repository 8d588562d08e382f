/** A file that cannot be taken, for a reason that its sender can act on. */
export interface FileFault {
  kind: 'unreadable' | 'over_limit';
  message: string;
}

export class UnusableFile extends Error {
  readonly fault: FileFault;

  constructor(fault: FileFault, cause?: unknown) {
    super(fault.message, { cause });
    this.fault = fault;
  }
}

export function damaged(noun: string, cause?: unknown): UnusableFile {
  return new UnusableFile(
    { kind: 'unreadable', message: `This ${noun} is damaged and cannot be opened` },
    cause,
  );
}

export function checkLimit(brokenLimit: string | null): void {
  if (brokenLimit) throw new UnusableFile({ kind: 'over_limit', message: brokenLimit });
}
