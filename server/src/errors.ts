import { ERROR_STATUS, type ErrorBody, type ErrorCode } from '@creative-network/contract';

/** A request that the product turns down, with a message fit to show the person. */
export class Refusal extends Error {
  readonly body: ErrorBody;
  readonly status: number;

  constructor(code: ErrorCode, message: string, details: Pick<ErrorBody, 'fields' | 'existingId'> = {}) {
    super(message);
    this.body = { code, message, ...details };
    this.status = ERROR_STATUS[code];
  }
}

/** The one answer for both missing and hidden things. */
export function notFound(noun: string): Refusal {
  return new Refusal('not_found', `This ${noun} is not available`);
}

export function fieldRefusal(field: string, message: string, code: ErrorCode = 'invalid'): Refusal {
  return new Refusal(code, message, { fields: { [field]: message } });
}

export function found<Value>(value: Value | null | undefined, noun: string): Value {
  if (value === null || value === undefined) throw notFound(noun);
  return value;
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof Error && 'constraint' in error && error.constraint === constraint;
}
