import type { Media } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MediaThumbnail, Pill, tileRatio } from '@/features/media';
import { Icon, Text } from '@/shared/components';
import { makeStyles, space, typography, type TextVariant } from '@/styles';

export interface TileFaceProps {
  media: Media[];
  /** Set as a quotation when there is no media. */
  text: string;
  width: number;
}

const QUOTE_MARK = 26;
const MAX_TEXT_SCALE = 1.3;

/** Few words are set large. The shape follows from the length alone, so it is known before any text is measured. */
function settingOf(text: string): { variant: TextVariant; ratio: number } {
  if (text.length <= 45) return { variant: 'name', ratio: 1 };
  return text.length <= 110 ? { variant: 'body', ratio: 5 / 6 } : { variant: 'small', ratio: 3 / 4 };
}

function Quotation({ text, width }: Omit<TileFaceProps, 'media'>): ReactElement {
  const styles = useStyles();
  const { variant, ratio } = settingOf(text);
  const height = Math.round(width / ratio);
  const lines = Math.floor((height - 2 * space.md - QUOTE_MARK) / typography[variant].lineHeight);
  return (
    <View style={[styles.quotation, { height }]}>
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
    </View>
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
    <View>
      <MediaThumbnail
        media={cover}
        width={width}
        height={Math.round(isDocument ? width : width / tileRatio(cover))}
      />
      {isDocument && <Pill text="PDF" style={styles.kind} />}
      {media.length > 1 && <Pill icon="copy" text={String(media.length)} style={styles.count} />}
    </View>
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
