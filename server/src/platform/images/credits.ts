import readExif from 'exif-reader';

const CREDIT_TAGS = ['Artist', 'Copyright'] as const;
const LONGEST_CREDIT = 500;

/** The EXIF tags that say whose work a picture is. All others, such as position and serial number, are dropped. */
export function creditsIn(exif: Buffer | undefined): Record<string, string> {
  if (!exif) return {};
  try {
    const tags = readExif(exif).Image;
    const credits = CREDIT_TAGS.map((tag) => [
      tag,
      (tags?.[tag] ?? '').toString().replaceAll('\0', ' ').trim().slice(0, LONGEST_CREDIT),
    ]);
    return Object.fromEntries(credits.filter(([, value]) => value));
  } catch {
    // Broken tags are no reason to refuse a sound picture.
    return {};
  }
}
