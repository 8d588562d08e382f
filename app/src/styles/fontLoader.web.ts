import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { ICON_FILES } from './icons';

const INTER = [
  { family: 'Inter_400Regular', weight: '400', whole: Inter_400Regular },
  { family: 'Inter_600SemiBold', weight: '600', whole: Inter_600SemiBold },
  { family: 'Inter_700Bold', weight: '700', whole: Inter_700Bold },
];

/** Further Latin letters, Greek, Cyrillic and the rarer currency signs. */
const BEYOND_LATIN = 'U+100-52F, U+1E00-1FFF, U+20A0-20C0';

function addFace(family: string, file: string | number, descriptors: FontFaceDescriptors): FontFace {
  const face = new FontFace(family, `url("${file}")`, descriptors);
  document.fonts.add(face);
  return face;
}

/** Resolves at once, since a browser draws in the system's face until Inter arrives. */
export async function loadFonts(): Promise<void> {
  const text = INTER.map(({ family, weight, whole }) => {
    // The face added last is tried first, so a whole font is fetched only for a letter that the small one lacks.
    addFace(family, whole, { weight, display: 'swap', unicodeRange: BEYOND_LATIN });
    return addFace(family, latin, { weight, display: 'swap' });
  });
  const icons = Object.entries(ICON_FILES).map(([family, file]) =>
    addFace(family, file, { display: 'block' }),
  );
  void Promise.allSettled([...text, ...icons].map((face) => face.load()));
}
