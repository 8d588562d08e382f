import type { Feature } from '@/shared/routes';
import { MenuScreen } from './containers/menu/MenuScreen';

export const menuFeature: Feature = { screens: { Menu: MenuScreen } };
