import pg from 'pg';

const INT8 = 20;
const DATE = 1082;
const TEXT_ARRAY = 1009;
const INT8_ARRAY = 1016;
const DATE_ARRAY = 1182;
const NUMERIC_ARRAY = 1231;

const parserOf: (oid: number) => (text: string) => (string | null)[] = pg.types.getTypeParser;
const parseTextArray = parserOf(TEXT_ARRAY);

/** Counts arrive as numbers, calendar dates as `YYYY-MM-DD` in any time zone, and exact amounts as text. */
export const valueParsers = new pg.TypeOverrides();
valueParsers.setTypeParser(INT8, Number);
valueParsers.setTypeParser(DATE, String);
valueParsers.setTypeParser(DATE_ARRAY, parseTextArray);
valueParsers.setTypeParser(NUMERIC_ARRAY, parseTextArray);
valueParsers.setTypeParser(INT8_ARRAY, (text) => parseTextArray(text).map((item) => item && Number(item)));
