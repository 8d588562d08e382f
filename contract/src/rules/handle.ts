import { z } from 'zod';
import { LIMITS } from '../limits.ts';

const LENGTH_MESSAGE = `A handle is ${LIMITS.handleMin} to ${LIMITS.handleMax} characters`;

export const handle = z
  .string('Handle is required')
  .overwrite((typed) => typed.trim().toLowerCase().replace(/^@/, ''))
  .min(LIMITS.handleMin, LENGTH_MESSAGE)
  .max(LIMITS.handleMax, LENGTH_MESSAGE)
  .regex(/^[a-z0-9_]*$/, 'Use only lowercase letters, digits and underscores');
