import { api } from '@creative-network/contract';
import { useEffect } from 'react';
import { call, deviceTimeZone, setProfiles, useApiQuery, useCanWorkAhead } from '@/shared/services';

/** Keeps the device's list of profiles current, and the server's idea of the account's day. */
export function AccountSync(): null {
  const profiles = useApiQuery(api.getMe).data?.profiles;
  const canWorkAhead = useCanWorkAhead();

  useEffect(() => {
    if (profiles) setProfiles(profiles);
  }, [profiles]);

  useEffect(() => {
    // Nobody asked for this call, so a failure is not shown. It is made again at the next start or reconnection.
    if (canWorkAhead)
      call(api.reportTimeZone, { body: { timeZone: deviceTimeZone() } }).catch(() => undefined);
  }, [canWorkAhead]);

  return null;
}
