import type { Endpoint, Reply, Topic } from '@creative-network/contract';
import { useMutation } from '@tanstack/react-query';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { send, type AnyArgs, type Args } from './apiClient';
import { ApiError, hasEndedSession } from './apiError';
import { showErrorFor } from './formRetry';
import { refreshTopics } from './queryCache';
import { activeProfileId } from './sessionState';
import { showError, showToast } from './toast';

type Form<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'getValues' | 'setError' | 'subscribe'>;

interface MutationOptions<E extends Endpoint, Values extends FieldValues> {
  /** Topics to refresh besides the endpoint's own. */
  refresh?: Topic[];
  /** The server's messages for this form's fields show at those fields, and Retry lapses once it is edited. */
  form?: Form<Values>;
  successMessage?: string;
  /** Also runs after a Retry from the toast, so put what follows a save here. */
  onSuccess?: (reply: Reply<E>, args: Args<E>) => unknown;
  /** An earlier try was saved though its reply was lost, and the draft has changed since. */
  onAlreadyCreated?: (existingId: string, args: Args<E>) => unknown;
  /** Return true once the person has been told, and no toast shows. */
  onError?: (error: ApiError, args: Args<E>) => boolean | undefined;
}

export interface ApiMutation<E extends Endpoint> {
  mutate: (...args: Record<never, never> extends Args<E> ? [args?: Args<E>] : [args: Args<E>]) => void;
  isPending: boolean;
  /** What is being sent, to show progress on the right row. */
  pendingArgs: Args<E> | undefined;
}

interface Attempt<E extends Endpoint> {
  args: Args<E>;
  /** Fixed at the first try, so that Retry acts as the same profile after a switch. */
  profileId: string | null;
}

/** Returns whether every message found its field. */
function showAtFields<Values extends FieldValues>(form: Form<Values>, error: ApiError): boolean {
  const messages = Object.entries(error.fields) as [Path<Values>, string][];
  const placeable = messages.filter(([name]) => form.getValues(name) !== undefined);
  placeable.forEach(([name, message], index) =>
    form.setError(name, { message }, { shouldFocus: index === 0 }),
  );
  return messages.length > 0 && placeable.length === messages.length;
}

/** Writes to an endpoint as the active profile. A refusal shows at its field, or as a toast with Retry. */
export function useApiMutation<E extends Endpoint, Values extends FieldValues = FieldValues>(
  endpoint: E,
  options: MutationOptions<E, Values> = {},
): ApiMutation<E> {
  const { refresh = [], form, successMessage, onSuccess, onAlreadyCreated, onError } = options;
  const refreshAll = (): void => void refreshTopics(endpoint.topic, ...refresh);

  function isExplained(error: ApiError, args: Args<E>): boolean {
    if (hasEndedSession(error)) return true;
    if (error.existingId && error.code === 'already_created' && onAlreadyCreated) {
      refreshAll();
      onAlreadyCreated(error.existingId, args);
      return true;
    }
    return onError?.(error, args) === true || (form !== undefined && showAtFields(form, error));
  }

  const mutation = useMutation({
    mutationFn: ({ args, profileId }: Attempt<E>) =>
      send(endpoint, args as AnyArgs, { profileId }) as Promise<Reply<E>>,
    onSuccess: async (reply, { args }) => {
      if (successMessage) showToast(successMessage);
      await onSuccess?.(reply, args);
      refreshAll();
    },
  });

  function attempt(tried: Attempt<E>): void {
    const showFailure = form ? showErrorFor(form) : showError;
    mutation.mutateAsync(tried).catch((error: unknown) => {
      if (error instanceof ApiError && isExplained(error, tried.args)) return;
      showFailure(error, () => attempt(tried));
    });
  }

  return {
    mutate: (...[args]) => attempt({ args: args ?? ({} as Args<E>), profileId: activeProfileId() }),
    isPending: mutation.isPending,
    pendingArgs: mutation.isPending ? mutation.variables.args : undefined,
  };
}
