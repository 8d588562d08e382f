import type { Answer, ApplicationStatus, Decision, Quote, TimelineEvent } from '@creative-network/contract';
import type { ColumnType, Generated } from 'kysely';

export interface ApplicationTables {
  applications: {
    id: string;
    job_id: string | null;
    poster_id: string | null;
    applicant_id: string;
    account_id: string;
    status: ApplicationStatus;
    review_status: ApplicationStatus;
    cover_note: string | null;
    answers: ColumnType<Answer[], string, string>;
    quote: ColumnType<Quote | null, string | null, string | null>;
    search: string;
    seen_at: Date | null;
    poster_wrote: Generated<boolean>;
    unread_by_poster: Generated<boolean>;
    unread_by_applicant: Generated<boolean>;
    lapse_announced: Generated<boolean>;
    created_at: Date;
  };
  application_events: {
    id: Generated<string>;
    position: Generated<number>;
    application_id: string;
    kind: TimelineEvent['kind'];
    author_id: string | null;
    text: string | null;
    created_at: Date;
  };
  private_notes: { application_id: string; poster_id: string; text: string };
  held_decisions: {
    decision_id: string;
    application_id: string;
    job_id: string;
    position: Generated<number>;
    status: Decision;
    message: string | null;
    due_at: Date;
  };
  job_invitations: {
    id: string;
    job_id: string;
    invitee_id: string;
    account_id: string;
    dismissed: Generated<boolean>;
    created_at: Date;
  };
  hiring_reminders: { job_id: string; sent_at: Date };
}
