const cursorOf = (keys: unknown) => Buffer.from(JSON.stringify(keys)).toString('base64url');
const NOBODY = '00000000-0000-0000-0000-000000000000';

/** Text that is hard to compress, so that it is as large in an index as it is here. */
function noise(length: number, firstCodePoint: number, range: number) {
  let state = 1;
  const next = () => (state = (state * 48_271) % 2_147_483_647);
  return Array.from({ length }, () => String.fromCodePoint(firstCodePoint + (next() % range))).join('');
}

const TEXTS = [
  ...[
    '',
    ' ',
    '\n\t',
    '\0',
    'a\0b',
    '\ud800',
    'a\udc00b',
    '\ufeff',
    '\uffff',
    '\u202eevil',
    '\u0301',
    'ﷺ'.repeat(40),
  ],
  ...[
    "'",
    '"',
    '\\',
    '%',
    '_',
    "'; drop table posts; --",
    'a & !(b | c):*',
    '{a,"b}',
    '$1',
    '<script>',
    '=1+1',
  ],
  ...[
    '__proto__',
    'constructor',
    'null',
    'NaN',
    'Infinity',
    '-1',
    '1e999',
    '0x10',
    '../../x',
    'javascript:alert(1)',
  ],
  ...[
    NOBODY,
    'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
    `${NOBODY}0`,
    'http://',
    'https://[',
    'Mars/Olympus',
    '+14:00',
  ],
  ...['0000-01-01', '0001-01-01', '2027-02-30', '9999-12-31', '10000-01-01', '2027-01-01T00:00:00Z'],
  ...[40, 120, 2000, 10_000].map((length) => noise(length, 0x4e00, 20_000)),
  noise(3000, 97, 26),
  'a '.repeat(1500),
  `a${noise(600, 0x300, 100)}`,
  'x'.repeat(400_000),
];
const NUMBERS = [0, -1, 0.1, 1e-7, 32_768, 2 ** 31, 999_999_999_999, 2 ** 53, -(2 ** 63), 1e308];
const SHAPES = [
  null,
  true,
  false,
  [],
  [null],
  [[]],
  [''],
  {},
  { '\0': '\0' },
  { [NOBODY]: '\ud800' },
  { length: 1e9 },
];

export const ODD_VALUES: unknown[] = [undefined, ...TEXTS, ...NUMBERS, ...SHAPES, Array(3000).fill(NOBODY)];

const CURSOR_KEYS = [0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, NOBODY, '\0', null];

export const ODD_CURSORS = [
  ...[{}, [], 'text'],
  ...CURSOR_KEYS.flatMap((key) => [
    [key],
    [key, NOBODY],
    [NOBODY, key],
    [key, key, NOBODY],
    [key, key, key, NOBODY],
  ]),
].map(cursorOf);

/** Bodies and addresses that no JSON or URL encoder would write. */
export const RAW_BODIES = [
  '{',
  '{"a":1e999}',
  '{"__proto__":{"a":1}}',
  '\ufeff{}',
  '['.repeat(100_000),
  '\0',
];
export const RAW_URL_PARTS = ['%', '%00', '%ed%a0%80', '%ff', '..%2f', 'x'.repeat(5000)];
