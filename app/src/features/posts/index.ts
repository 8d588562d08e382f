import type { Feature } from '@/shared/routes';
import { OutboxSender } from './services/outbox';

export { TileFace } from './components/TileFace';
export { TileFrame } from './components/TileFrame';
export { TileGrid } from './components/TileGrid';
export { PostCard } from './containers/card/PostCard';
export { PostList } from './containers/card/PostList';
export { PostTile } from './containers/PostTile';

export const postsFeature: Feature = { screens: {}, Background: OutboxSender };
