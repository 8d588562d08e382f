import type { Media } from '@creative-network/contract';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { describeMedia } from '../../services/labels';

interface VideoPageProps {
  media: Media;
  box: { width: number; height: number };
  onError: () => void;
}

/** Plays for as long as it is mounted. */
export function VideoPage({ media, box, onError }: VideoPageProps): ReactElement {
  const player = useVideoPlayer(media.url);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  useEffect(() => player.play(), [player]);
  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      fullscreenOptions={{ enable: true }}
      contentFit="contain"
      aria-label={describeMedia(media)}
      style={box}
    />
  );
}
