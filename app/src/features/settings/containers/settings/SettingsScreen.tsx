import { NOTIFICATION_CATEGORIES, type NotificationCategory } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { Card, FormScreen, QueryView, Row, Section, SwitchField } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { useSettings } from './useSettings';

const TOGGLES: Record<NotificationCategory, { label: string; hint?: string }> = {
  connections: { label: 'Connections', hint: 'Requests, and when yours are accepted' },
  likes: { label: 'Likes' },
  comments: { label: 'Comments' },
  jobs: { label: 'Jobs', hint: 'Applications, decisions, invitations and saved searches' },
  groups: { label: 'Group invitations' },
  messages: { label: 'Messages' },
};

export function SettingsScreen(): ReactElement {
  const { notifications, setNotifying, hasPassword, askToChangePassword, askToSignOut, askToDelete } =
    useSettings();
  return (
    <FormScreen title="Settings">
      <Section title="Notifications" hint="For all your profiles. Alerts appear while the app is open.">
        <QueryView query={notifications}>
          {(settings) => (
            <Card>
              {NOTIFICATION_CATEGORIES.map((category) => (
                <SwitchField
                  key={category}
                  {...TOGGLES[category]}
                  value={settings[category]}
                  onChange={(isOn) => setNotifying(category, isOn)}
                />
              ))}
            </Card>
          )}
        </QueryView>
      </Section>
      <Section title="Hidden from you">
        <Row icon="ban-outline" title="Blocked profiles" chevron onPress={() => openScreen('Blocked')} />
        <Row icon="flag-outline" title="Reported" chevron onPress={() => openScreen('Reported')} />
      </Section>
      <Section title="Account">
        {hasPassword && <Row icon="key-outline" title="Change password" onPress={askToChangePassword} />}
        <Row icon="log-out-outline" title="Sign out" onPress={askToSignOut} />
        <Row icon="trash-outline" title="Delete account" color="error" onPress={askToDelete} />
      </Section>
    </FormScreen>
  );
}
