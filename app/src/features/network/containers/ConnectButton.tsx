import { api, type ProfileCard, type Relationship } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { Button, showMenu, type ButtonProps } from '@/shared/components';
import { newClientId } from '@/shared/services';
import { STRANGERS, useOpenChat, useConnectionChange } from '../services/connections';

interface ActionProps extends Pick<ButtonProps, 'small' | 'grow'> {
  profile: ProfileCard;
}

type RequestProps = ActionProps & { id: string };

function Connect({ profile, ...look }: ActionProps): ReactElement {
  const request = useConnectionChange(api.requestConnection);
  return (
    <Button
      {...look}
      label="Connect"
      icon="person-add-outline"
      accessibilityLabel={`Connect with ${profile.displayName}`}
      loading={request.pendingArgs?.body.addresseeId === profile.id}
      onPress={() => request.mutate({ body: { addresseeId: profile.id, clientId: newClientId() } })}
    />
  );
}

/** On a profile it reads "Pending" and offers to withdraw. In the list of sent requests it withdraws at once. */
export function Withdraw({
  profile,
  id,
  direct,
  ...look
}: RequestProps & { direct?: boolean }): ReactElement {
  const withdrawal = useConnectionChange(api.withdrawConnection);
  const withdraw = (): void => withdrawal.mutate({ params: { id } });
  const offer = (): void =>
    showMenu('Request pending', [
      { label: 'Withdraw request', icon: 'close-circle-outline', onPress: withdraw },
    ]);
  const face: ButtonProps = direct
    ? {
        label: 'Withdraw',
        accessibilityLabel: `Withdraw request to ${profile.displayName}`,
        onPress: withdraw,
      }
    : { label: 'Pending', icon: 'time-outline', onPress: offer };
  return <Button {...look} {...face} variant="outline" loading={withdrawal.pendingArgs?.params.id === id} />;
}

function Answer({ profile, id, ...look }: RequestProps): ReactElement {
  const accept = useConnectionChange(api.acceptConnection);
  const decline = useConnectionChange(api.declineConnection);
  return (
    <>
      <Button
        {...look}
        label="Accept"
        accessibilityLabel={`Accept ${profile.displayName}`}
        loading={accept.pendingArgs?.params.id === id}
        onPress={() => accept.mutate({ params: { id } })}
      />
      <Button
        {...look}
        label="Decline"
        variant="outline"
        accessibilityLabel={`Decline ${profile.displayName}`}
        loading={decline.pendingArgs?.params.id === id}
        onPress={() => decline.mutate({ params: { id } })}
      />
    </>
  );
}

function Message({ profile, ...look }: ActionProps): ReactElement {
  const chat = useOpenChat();
  return (
    <Button
      {...look}
      label="Message"
      icon="chatbubble-outline"
      accessibilityLabel={`Message ${profile.displayName}`}
      loading={chat.isPending}
      onPress={() => chat.mutate({ body: { profileId: profile.id } })}
    />
  );
}

/** The next step with a profile: Connect, Pending, Accept beside Decline, or Message. Put it in a row. */
export function ConnectButton(props: ActionProps & { relationship?: Relationship }): ReactElement | null {
  const { relationship: { state, connectionId } = STRANGERS, ...action } = props;
  if (state === 'none') return <Connect {...action} />;
  if (state === 'connected') return <Message {...action} />;
  if (!connectionId) return null;
  return state === 'incoming' ? (
    <Answer {...action} id={connectionId} />
  ) : (
    <Withdraw {...action} id={connectionId} />
  );
}
