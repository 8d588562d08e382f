import type { Job } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { Button } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { isolate, showToast, switchProfile, useActiveProfile, useProfiles } from '@/shared/services';
import { openApplySheet } from './ApplyHost';

function AppliedButton({
  application: { id, applicantId },
}: {
  application: NonNullable<Job['myApplication']>;
}): ReactElement {
  const active = useActiveProfile();
  const sender = useProfiles().find((profile) => profile.id === applicantId);

  function open(): void {
    switchProfile(applicantId);
    openScreen('Application', { applicationId: id });
  }

  function explain(): void {
    const who = sender && sender.id !== active.id ? ` as ${isolate(sender.displayName)}` : '';
    showToast(`You have already applied${who}`, { label: 'View', onPress: open });
  }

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
