export { SearchScreen as Search } from './containers/search/SearchScreen';
