import { lazyScreens, type Feature } from '@/shared/routes';
import { HomeScreen } from './containers/home/HomeScreen';
import { OutboxSender } from './services/outbox';

export { TileFace } from './components/TileFace';
export { TileFrame } from './components/TileFrame';
export { TileGrid } from './components/TileGrid';
export { PostCard } from './containers/card/PostCard';
export { PostList } from './containers/card/PostList';
export { PostTile } from './containers/PostTile';

export const postsFeature: Feature = {
  screens: {
    Home: HomeScreen,
    ...lazyScreens(() => import('./screens'), ['Composer', 'PostDetail', 'PostLikers', 'Saved', 'Liked']),
  },
  Background: OutboxSender,
};
