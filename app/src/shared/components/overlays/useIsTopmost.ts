import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useHosts = create<{ hosts: { kind: string; id: string }[] }>(() => ({ hosts: [] }));

/** Whether this is the newest mounted host of its kind. iOS shows a second modal only from inside the first. */
export function useIsTopmost(kind: string): boolean {
  const id = useId();
  useEffect(() => {
    useHosts.setState(({ hosts }) => ({ hosts: [...hosts, { kind, id }] }));
    return () => useHosts.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host.id !== id) }));
  }, [kind, id]);
  return useHosts(({ hosts }) => hosts.filter((host) => host.kind === kind).at(-1)?.id === id);
}
