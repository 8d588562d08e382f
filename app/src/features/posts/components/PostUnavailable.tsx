import type { ReactElement } from 'react';
import { EmptyState } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { POST_UNAVAILABLE } from '../services/wording';

export function PostUnavailable(): ReactElement {
  return (
    <EmptyState
      icon="eye-off-outline"
      title={POST_UNAVAILABLE}
      message="It was deleted, or it isn't shared with you."
      action={{ label: 'Go to Home', onPress: () => openScreen('Home') }}
    />
  );
}
