import { useEffect, useEffectEvent, useState, type ComponentType, type ReactElement } from 'react';
import { showError } from '@/shared/services';
import { closeViewer, openViewer, type Viewing } from '../../services/viewer';

/** The gesture libraries are large, so a browser fetches them only when the viewer first opens. */
export function Stage({ viewing }: { viewing: Viewing }): ReactElement | undefined {
  const [loaded, setLoaded] = useState<{ GestureStage: ComponentType<{ viewing: Viewing }> }>();
  const giveUp = useEffectEvent(() => {
    closeViewer();
    showError("Couldn't open the viewer. Check your connection.", () => openViewer(viewing));
  });
  useEffect(() => void import('./GestureStage').then(setLoaded, () => giveUp()), []);
  return loaded && <loaded.GestureStage viewing={viewing} />;
}
