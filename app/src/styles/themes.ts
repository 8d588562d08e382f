const overPictures = {
  /** The fade at a tile's foot. It is plum in both themes. */
  plum: '#4B164C',
  /** With plum, the gradient of a cover that has no picture. */
  orchid: '#DD88CF',
  onPicture: '#FFFFFF',
  /** Behind videos and the viewer. */
  stage: '#000000',
  /** Dims the page behind a sheet, and backs text laid over a picture. */
  scrim: 'rgba(0, 0, 0, 0.6)',
};

const lightColors = {
  ...overPictures,
  brand: '#4B164C',
  onBrand: '#FFFFFF',
  brandSoft: '#F3E7F3',
  page: '#FFFFFF',
  card: '#F0F0F0',
  field: '#E0E0E0',
  text: '#212121',
  secondary: '#616161',
  placeholder: '#636363',
  divider: '#BDBDBD',
  outline: '#7F7F7F',
  selected: '#E0F2F1',
  heart: '#F44336',
  error: '#C5180B',
  success: '#317033',
  warning: '#7E5F00',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  readonly dark: boolean;
  readonly colors: Readonly<Record<ColorName, string>>;
  /** A `boxShadow` for things that float. */
  readonly shadow: string;
}

export const lightTheme: Theme = {
  dark: false,
  colors: lightColors,
  shadow: '0 2px 12px rgba(0, 0, 0, 0.2)',
};

export const darkTheme: Theme = {
  dark: true,
  colors: {
    ...overPictures,
    brand: '#DD88CF',
    onBrand: '#121212',
    brandSoft: '#33222F',
    page: '#121212',
    card: '#1E1E1E',
    field: '#2C2C2C',
    text: '#E0E0E0',
    secondary: '#A0A0A0',
    placeholder: '#939393',
    divider: '#424242',
    outline: '#757575',
    selected: '#363738',
    heart: '#E57373',
    error: '#E57373',
    success: '#81C784',
    warning: '#FFD54F',
  },
  // A shadow cannot be seen on near-black, so a hairline draws the edge.
  shadow: '0 0 0 1px #363738, 0 2px 12px rgba(0, 0, 0, 0.6)',
};
