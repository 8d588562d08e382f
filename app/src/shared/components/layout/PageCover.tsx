import { pictureUrl } from '@creative-network/contract';
import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, useWindowDimensions } from 'react-native';
import { makeStyles, radius, size, space, useTheme } from '@/styles';
import { Still } from '../basics/Still';
import { Text } from '../basics/Text';
import { Box } from '../elements/Box';
import { Gradient } from '../elements/Gradient';

/** Fills its parent with a cover picture, or with the brand's gradient if there is none. */
export function CoverPicture({ url }: { url: string | null | undefined }): ReactElement {
  const width = Math.min(useWindowDimensions().width, size.column);
  const { colors } = useTheme();
  if (!url) {
    return (
      <Gradient aria-hidden diagonal from={colors.plum} to={colors.orchid} style={StyleSheet.absoluteFill} />
    );
  }
  return (
    <Box style={[StyleSheet.absoluteFill, { backgroundColor: colors.field }]}>
      <Still
        source={pictureUrl(url, PixelRatio.getPixelSizeForLayoutSize(width))}
        style={StyleSheet.absoluteFill}
      />
    </Box>
  );
}

interface PageCoverProps {
  url: string | null | undefined;
  title: string;
  subtitle?: string;
  /** On the name plate, such as an avatar. */
  leading?: ReactNode;
}

/** A cover that lies on a stack of its own prints, with a name plate. */
export function PageCover({ url, title, subtitle, leading }: PageCoverProps): ReactElement {
  const styles = useStyles();
  return (
    <Box style={styles.stack}>
      <Box style={[styles.print, styles.farPrint]}>
        <CoverPicture url={url} />
      </Box>
      <Box style={[styles.print, styles.nearPrint]}>
        <CoverPicture url={url} />
      </Box>
      <Box style={styles.cover}>
        <CoverPicture url={url} />
        <Box style={styles.plate}>
          {leading}
          <Box style={styles.words}>
            <Text role="heading" variant="name" color="onPicture">
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" color="onPicture">
                {subtitle}
              </Text>
            ) : null}
          </Box>
        </Box>
      </Box>
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stack: { paddingBottom: space.lg },
  cover: {
    minHeight: 240,
    justifyContent: 'flex-end',
    alignItems: 'flex-start',
    padding: space.md,
    paddingTop: 80,
    overflow: 'hidden',
    borderBottomLeftRadius: radius.tile,
    borderBottomRightRadius: radius.tile,
  },
  print: { position: 'absolute', height: 200, overflow: 'hidden', borderRadius: radius.tile },
  nearPrint: { left: space.lg, right: space.lg, bottom: space.sm, opacity: 0.45 },
  farPrint: { left: space.xxl, right: space.xxl, bottom: 0, opacity: 0.2 },
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    padding: space.sm,
    paddingRight: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.scrim,
  },
  words: { flexShrink: 1 },
}));
