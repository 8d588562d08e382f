export { ComposerScreen as Composer } from './containers/composer/ComposerScreen';
export { PostDetailScreen as PostDetail } from './containers/detail/PostDetailScreen';
export { PostLikersScreen as PostLikers } from './containers/collections/PostLikersScreen';
export { SavedScreen as Saved } from './containers/collections/SavedScreen';
export { LikedScreen as Liked } from './containers/collections/LikedScreen';
