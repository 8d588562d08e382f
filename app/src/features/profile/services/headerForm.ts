import {
  amountToTyped,
  LINK_LIMIT,
  parseAmount,
  profileChanges,
  webLink,
  type Availability,
  type Profile,
} from '@creative-network/contract';
import { z } from 'zod';
import type { TypedRate } from '@/shared/components';
import { amountFormat, deviceCurrency } from '@/shared/services';

export interface HeaderValues {
  displayName: string;
  handle: string;
  headline: string;
  location: string;
  bio: string;
  disciplines: string[];
  /** One for each field, blank or not. */
  links: string[];
  availability: Availability | 'unsaid';
  rate: TypedRate;
  /** Undefined until the picture is changed or removed. */
  avatarMediaId?: string | null;
  coverMediaId?: string | null;
}

export function headerValuesOf(profile: Profile): HeaderValues {
  const { amount, currency, period } = profile.rate ?? {
    amount: null,
    currency: deviceCurrency(),
    period: 'daily',
  };
  return {
    displayName: profile.displayName,
    handle: profile.handle,
    headline: profile.headline ?? '',
    location: profile.location ?? '',
    bio: profile.bio ?? '',
    disciplines: profile.disciplines,
    links: Array.from({ length: LINK_LIMIT }, (_, index) => profile.links[index] ?? ''),
    availability: profile.availability ?? 'unsaid',
    rate: { amount: amountToTyped(amount, amountFormat(currency)), currency, period },
  };
}

/** Blank links are dropped after the check, so that a message stays beside its own field. */
const typedLinks = z
  .array(z.preprocess((typed: string) => typed.trim() || null, webLink.nullable()))
  .transform((links) => links.filter((link) => link !== null));

const typedRate = z.preprocess((typed: TypedRate, context) => {
  const { amount, error } = parseAmount(typed.amount, amountFormat(typed.currency));
  if (error) context.issues.push({ code: 'custom', path: ['amount'], message: error, input: typed.amount });
  return typeof amount === 'number' ? { ...typed, amount } : null;
}, profileChanges.shape.rate);

export const typedHeader = z.preprocess(
  (typed: HeaderValues) => ({
    ...typed,
    availability: typed.availability === 'unsaid' ? null : typed.availability,
  }),
  profileChanges.extend({ links: typedLinks, rate: typedRate }),
);
