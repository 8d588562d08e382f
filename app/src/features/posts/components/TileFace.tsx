import type { Media } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import { MediaThumbnail, Pill, tileRatio } from '@/features/media';
import { Box, Icon, Text } from '@/shared/components';
import { makeStyles, space, typography } from '@/styles';
import { holdsEveryWord } from '../services/fitting';

interface TileFaceProps {
  media: Media[];
  /** Set as a quotation when there is no media. */
  text: string;
  width: number;
}

const QUOTE_MARK = 26;
const MAX_TEXT_SCALE = 1.3;
/** A text steps down these until its longest word stays whole. A web address, which none holds, breaks. */
const SIZES = ['name', 'body', 'small', 'detail', 'tiny'] as const;

/** Few words are set large. The shape follows from the length alone, so it is known before any text is measured. */
function settingOf(text: string): { largest: (typeof SIZES)[number]; ratio: number } {
  if (text.length <= 45) return { largest: 'name', ratio: 1 };
  return text.length <= 110 ? { largest: 'body', ratio: 5 / 6 } : { largest: 'small', ratio: 3 / 4 };
}

function Quotation({ text, width }: Omit<TileFaceProps, 'media'>): ReactElement {
  const styles = useStyles();
  const { largest, ratio } = settingOf(text);
  const scale = Math.min(PixelRatio.getFontScale(), MAX_TEXT_SCALE);
  const variant =
    SIZES.slice(SIZES.indexOf(largest)).find((size) =>
      holdsEveryWord(text, typography[size].fontSize, width - 2 * space.md),
    ) ?? 'small';
  const height = Math.round(width / ratio);
  const lines = Math.floor((height - 2 * space.md - QUOTE_MARK) / (typography[variant].lineHeight * scale));
  return (
    <Box style={[styles.quotation, { height }]}>
      <Icon name="md:format-quote" size={QUOTE_MARK} color="orchid" style={styles.mark} />
      <Text
        variant={variant}
        weight={variant === 'name' ? 'bold' : 'semibold'}
        color="brand"
        numberOfLines={Math.max(lines, 1)}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {text.replace(/\n\s*\n/g, '\n')}
      </Text>
    </Box>
  );
}

export function coverOf(media: Media[]): Media | undefined {
  return media.find(({ kind }) => kind !== 'document') ?? media[0];
}

/** The work itself, in its own proportions. */
export function TileFace({ media, text, width }: TileFaceProps): ReactElement {
  const styles = useStyles();
  const cover = coverOf(media);
  if (!cover) return <Quotation text={text} width={width} />;
  const isDocument = cover.kind === 'document';
  return (
    <Box>
      <MediaThumbnail
        media={cover}
        width={width}
        height={Math.round(isDocument ? width : width / tileRatio(cover))}
      />
      {isDocument && <Pill text="PDF" style={styles.kind} />}
      {media.length > 1 && <Pill icon="copy" text={String(media.length)} style={styles.count} />}
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  quotation: {
    justifyContent: 'space-between',
    overflow: 'hidden',
    padding: space.md,
    backgroundColor: colors.brandSoft,
  },
  mark: { marginLeft: -space.xs, transform: [{ rotate: '180deg' }] },
  kind: { top: space.sm, left: space.sm },
  count: { top: space.sm, right: space.sm },
}));
