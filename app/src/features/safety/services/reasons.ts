import type { ReportReason } from '@creative-network/contract';

export const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  scam: 'Scam or impersonation',
  stolen_work: "Someone else's work",
  harassment: 'Harassment or hate',
  explicit: 'Sexual or violent content',
  other: 'Something else',
};
