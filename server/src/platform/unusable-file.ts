/** A file that cannot be taken, for a reason that its sender can act on. */
export interface FileFault {
  kind: 'unreadable' | 'over_limit';
  message: string;
}

export class UnusableFile extends Error {
  readonly fault: FileFault;

  constructor(fault: FileFault) {
    super(fault.message);
    this.fault = fault;
  }
}

export function damaged(noun: string): UnusableFile {
  return new UnusableFile({ kind: 'unreadable', message: `This ${noun} is damaged and cannot be opened` });
}

export function checkLimit(brokenLimit: string | null): void {
  if (brokenLimit) throw new UnusableFile({ kind: 'over_limit', message: brokenLimit });
}
