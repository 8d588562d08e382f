import type { Feature } from '@/shared/routes';
import { SearchScreen } from './containers/search/SearchScreen';

export const searchFeature: Feature = { screens: { Search: SearchScreen } };
