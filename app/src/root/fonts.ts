import { loadFonts } from '@/styles';

export const fontsLoaded = loadFonts();
