export { MenuScreen as Menu } from './containers/menu/MenuScreen';
