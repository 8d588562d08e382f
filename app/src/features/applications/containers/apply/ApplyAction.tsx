import type { Job } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { Button, Row } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { isolate, showToast, switchProfile, useActiveProfile, useProfiles } from '@/shared/services';
import { openApplySheet } from './ApplyHost';

interface SentProps {
  application: NonNullable<Job['myApplication']>;
}

function openAsSender({ id, applicantId }: SentProps['application']): void {
  switchProfile(applicantId);
  openScreen('Application', { applicationId: id });
}

/** " as Kiln Works", if another of the account's profiles sent it. */
function useAsSender({ applicantId }: SentProps['application']): string {
  const active = useActiveProfile();
  const sender = useProfiles().find((profile) => profile.id === applicantId);
  return sender && sender.id !== active.id ? ` as ${isolate(sender.displayName)}` : '';
}

/** Leads from a job to the application that the account sent for it. */
export function SentApplicationRow({ application }: SentProps): ReactElement {
  return (
    <Row
      chevron
      icon="paper-plane-outline"
      title={`Your application${useAsSender(application)}`}
      subtitle="See where it stands"
      onPress={() => openAsSender(application)}
    />
  );
}

function AppliedButton({ application }: SentProps): ReactElement {
  const asSender = useAsSender(application);
  const explain = (): void =>
    showToast(`You have already applied${asSender}`, {
      label: 'View',
      onPress: () => openAsSender(application),
    });
  return <Button grow variant="outline" icon="checkmark" label="Applied" onPress={explain} />;
}

/** The main button of someone else's job, for an action bar. */
export function ApplyAction({ job }: { job: Job }): ReactElement {
  const { myApplication, status } = job;
  if (myApplication && myApplication.status !== 'withdrawn')
    return <AppliedButton application={myApplication} />;
  if (status !== 'open') return <Button grow disabled label="This job is closed" onPress={() => undefined} />;
  return <Button grow label={myApplication ? 'Apply again' : 'Apply'} onPress={() => openApplySheet(job)} />;
}
