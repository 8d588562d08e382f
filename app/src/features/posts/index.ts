import type { Feature } from '@/shared/routes';
import { LikedScreen } from './containers/collections/LikedScreen';
import { PostLikersScreen } from './containers/collections/PostLikersScreen';
import { SavedScreen } from './containers/collections/SavedScreen';
import { ComposerScreen } from './containers/composer/ComposerScreen';
import { PostDetailScreen } from './containers/detail/PostDetailScreen';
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
    Composer: ComposerScreen,
    PostDetail: PostDetailScreen,
    PostLikers: PostLikersScreen,
    Saved: SavedScreen,
    Liked: LikedScreen,
  },
  Background: OutboxSender,
};
