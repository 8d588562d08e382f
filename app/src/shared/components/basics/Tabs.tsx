import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { makeStyles, radius, size, space } from '@/styles';
import { Box } from '../elements/Box';
import { Badge } from './Badge';
import type { Choice } from './choice';
import { Icon, type IconName } from './Icon';
import { Tappable } from '../elements/Tappable';
import { Text } from './Text';

interface TabsProps<Value extends string, Extra = unknown> {
  tabs: readonly (Choice<Value> & Extra)[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs, which scroll sideways when they do not fit. */
export function Tabs<Value extends string>({
  tabs,
  value,
  onChange,
}: TabsProps<Value, { badge?: number }>): ReactElement {
  const styles = useStyles();
  const band = useRef<ScrollView>(null);
  const [widths, setWidths] = useState({ band: 0, row: 0 });
  // The further along the chosen tab is, the further the row scrolls, so that it and its neighbours show.
  const middle = (tabs.findIndex((tab) => tab.value === value) + 0.5) / tabs.length;
  const x = widths.row > widths.band ? Math.max(0, middle * widths.row - widths.band / 2) : 0;
  useEffect(() => {
    band.current?.scrollTo({ x, animated: false });
  }, [x]);

  return (
    <ScrollView
      ref={band}
      onLayout={({ nativeEvent: { layout } }) => setWidths((known) => ({ ...known, band: layout.width }))}
      onContentSizeChange={(row) => setWidths((known) => ({ ...known, row }))}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.band}
      contentContainerStyle={styles.fill}
    >
      <Box role="tablist" style={styles.underlineRow}>
        {tabs.map(({ value: own, label, badge = 0 }) => (
          <Tappable
            key={own}
            role="tab"
            aria-selected={own === value}
            label={badge > 0 ? `${label}, ${badge}` : label}
            onPress={() => onChange(own)}
            style={styles.underlineTab}
          >
            <Box style={[styles.underline, own === value && styles.underlineChosen]}>
              <Text color={own === value ? 'brand' : 'secondary'} weight="semibold">
                {label}
              </Text>
              <Badge count={badge} />
            </Box>
          </Tappable>
        ))}
      </Box>
    </ScrollView>
  );
}

/** A strip of icons, in which the chosen one grows into a labelled pill. */
export function IconTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: TabsProps<Value, { icon: IconName }>): ReactElement {
  const styles = useStyles();
  return (
    <Box role="tablist" style={styles.strip}>
      {tabs.map(({ value: own, label, icon }) => (
        <Tappable
          key={own}
          role="tab"
          aria-selected={own === value}
          label={label}
          onPress={() => onChange(own)}
          style={[styles.stripTab, own === value && styles.stripChosen]}
        >
          <Icon name={icon} color={own === value ? 'onBrand' : 'secondary'} />
          {own === value && (
            <Text variant="small" weight="semibold" color="onBrand" numberOfLines={1} style={styles.shrink}>
              {label}
            </Text>
          )}
        </Tappable>
      ))}
    </Box>
  );
}

/** A capsule that switches between two or three views. It is as wide as its parent lets it be. */
export function SegmentSwitch<Value extends string>({
  tabs,
  value,
  onChange,
}: TabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Box role="tablist" style={styles.capsule}>
      {tabs.map(({ value: own, label }) => (
        <Tappable
          key={own}
          role="tab"
          aria-selected={own === value}
          onPress={() => onChange(own)}
          style={[styles.segment, own === value && styles.segmentChosen]}
        >
          <Text variant="small" weight="semibold" align="center" color={own === value ? 'onBrand' : 'text'}>
            {label}
          </Text>
        </Tappable>
      ))}
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  band: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.card },
  fill: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  underlineRow: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: space.xs },
  underlineTab: {
    flexGrow: 1,
    minHeight: size.control,
    paddingHorizontal: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  underlineChosen: { borderColor: colors.brand },
  strip: { flexDirection: 'row', padding: space.xs, borderRadius: radius.tile, backgroundColor: colors.card },
  stripTab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: size.target,
    minHeight: size.target,
    borderRadius: radius.card,
  },
  stripChosen: { flexShrink: 1, paddingHorizontal: space.sm, backgroundColor: colors.brand },
  capsule: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: size.target / 2,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.target,
    paddingHorizontal: space.lg,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  segmentChosen: { backgroundColor: colors.brand },
}));
