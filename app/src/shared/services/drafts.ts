import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { createAccountStore } from './accountStore';
import { newClientId, useClientId } from './clientId';
import { useIdentity } from './sessionState';

interface StoredDraft {
  value: unknown;
  clientId: string;
  /** The draft that was here before another profile's was carried in. It comes back when this one goes. */
  displaced?: StoredDraft;
}

const useDrafts = createAccountStore<Record<string, StoredDraft | undefined>>(
  'drafts',
  {},
  (drafts) => Object.values(drafts).filter(Boolean).length,
);

function read(key: string): StoredDraft | undefined {
  return useDrafts.getState()[key];
}

function write(key: string, draft: StoredDraft | undefined): void {
  useDrafts.setState({ [key]: draft });
}

function remove(key: string): void {
  write(key, read(key)?.displaced);
}

/** A draft that is back to how it started is no draft. */
function save(key: string, value: unknown, blank: unknown, clientId: string): void {
  if (JSON.stringify(value) === JSON.stringify(blank)) remove(key);
  else write(key, { clientId, ...read(key), value });
}

function useDraftKey(name: string): string {
  return `${useIdentity((identity) => identity.activeProfileId)}/${name}`;
}

interface Draft<Value> {
  value: Value;
  setValue: (next: Value | ((current: Value) => Value)) => void;
  /** Lasts as long as the draft does, across restarts. */
  clientId: string;
  clear: () => void;
}

/** Like `useState` for JSON data, but kept on the device for the active profile. */
export function useDraft<Value>(name: string, blank: Value): Draft<Value> {
  const key = useDraftKey(name);
  const stored = useDrafts((drafts) => drafts[key]);
  const [freshId, renewId] = useClientId();
  const valueOf = (draft: StoredDraft | undefined): Value => (draft ? (draft.value as Value) : blank);
  return {
    value: valueOf(stored),
    setValue: (next) => save(key, next instanceof Function ? next(valueOf(read(key))) : next, blank, freshId),
    clientId: stored?.clientId ?? freshId,
    clear: () => {
      remove(key);
      renewId();
    },
  };
}

interface ListedDraft<Value> {
  name: string;
  value: Value;
  discard: () => void;
}

/** The active profile's drafts whose names start with `prefix`. */
export function useDraftList<Value>(prefix: string): ListedDraft<Value>[] {
  const start = useDraftKey(prefix);
  return Object.entries(useDrafts((drafts) => drafts)).flatMap(([key, draft]) =>
    draft && key.startsWith(start)
      ? [{ name: prefix + key.slice(start.length), value: draft.value as Value, discard: () => remove(key) }]
      : [],
  );
}

export interface FormDraft {
  /** Lasts as long as the draft does, across restarts. */
  clientId: string;
  /** The form opened with what was typed earlier. */
  wasRestored: boolean;
  /** Forgets the draft, and puts the form back to its default values. */
  clear: () => void;
}

/** Saves a form as it is typed and restores it on opening. After a switch of profile, the draft goes along. */
export function useFormDraft<Values extends FieldValues>(
  name: string,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'reset' | 'subscribe'>,
  /** A field that only chooses which others show. Changing it alone makes no draft. */
  mode?: keyof Values,
): FormDraft {
  const key = useDraftKey(name);
  const storedId = useDrafts((drafts) => drafts[key]?.clientId);
  const [freshId, renewId] = useClientId();
  const [wasRestored, setWasRestored] = useState(() => read(key) !== undefined);
  const [blank] = useState(() => JSON.parse(JSON.stringify(form.getValues())) as Values);
  const previous = useRef({ key, name });
  const isResetting = useRef(false);

  function show(values: Values): void {
    isResetting.current = true;
    form.reset(values, { keepDefaultValues: true });
    isResetting.current = false;
  }

  const open = useEffectEvent(() => {
    const from = previous.current;
    previous.current = { key, name };
    const carried = from.key !== key && from.name === name ? read(from.key) : undefined;
    if (carried) {
      remove(from.key);
      write(key, { value: carried.value, clientId: newClientId(), displaced: read(key) });
    } else if (read(key)) {
      show({ ...blank, ...(read(key)?.value as Values) });
    }
  });
  const keep = useEffectEvent((values: Values) => {
    const untouched = mode ? { ...blank, [mode]: values[mode] } : blank;
    if (!isResetting.current) save(key, JSON.parse(JSON.stringify(values)), untouched, freshId);
  });

  const { subscribe } = form;
  useEffect(() => {
    open();
    return subscribe({ formState: { values: true }, callback: ({ values }) => keep(values) });
  }, [key, subscribe]);

  return {
    clientId: storedId ?? freshId,
    wasRestored,
    clear: () => {
      show(blank);
      remove(key);
      renewId();
      setWasRestored(false);
    },
  };
}
