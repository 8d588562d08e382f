import type { JobSort } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, ChipRow, Row, showMenu, Text } from '@/shared/components';
import { space } from '@/styles';
import { ANY_CURRENCY_AND_PERIOD, partsOf } from '../../services/filters';
import { describeCount } from '../../services/wording';
import type { Jobs } from './useJobs';

const SORT_LABELS: Record<JobSort, string> = { newest: 'Newest', closing: 'Closing soon' };

/** The active filters as chips, then the count, the alert and the order. */
export function ResultsHeader({ jobs }: { jobs: Jobs }): ReactElement {
  const { filter, sort, setFilter, setSort, total, otherPay, hasAlert } = jobs;
  const parts = partsOf(filter);

  function chooseSort(): void {
    showMenu('Sort by', [
      { label: SORT_LABELS.newest, icon: 'sparkles-outline', onPress: () => setSort('newest') },
      { label: SORT_LABELS.closing, icon: 'time-outline', onPress: () => setSort('closing') },
    ]);
  }

  return (
    <View style={styles.header}>
      {parts.length > 0 && (
        <ChipRow>
          {parts.map(({ label, without }, index) => (
            <Chip key={index} label={label} onRemove={() => setFilter(without)} />
          ))}
        </ChipRow>
      )}
      <View style={styles.line}>
        <Text aria-live="polite" variant="small" weight="semibold" color="secondary" style={styles.count}>
          {total ? describeCount(total) : ''}
        </Text>
        {jobs.isFiltered && (
          <Button
            small
            variant="text"
            icon={hasAlert ? 'notifications' : 'notifications-outline'}
            label={hasAlert ? 'Search saved' : 'Save search'}
            disabled={jobs.isChangingAlert}
            onPress={jobs.toggleAlert}
          />
        )}
        <Button
          small
          variant="text"
          icon="swap-vertical"
          label={SORT_LABELS[sort]}
          accessibilityLabel={`Sort: ${SORT_LABELS[sort]}`}
          onPress={chooseSort}
        />
      </View>
      {otherPay && (
        <Row
          icon="eye-off-outline"
          title={`${describeCount(otherPay)} hidden`}
          subtitle="Paid in another currency or period"
          trailing={
            <Button
              small
              variant="outline"
              label="Show"
              accessibilityLabel="Show any currency and period"
              onPress={() => setFilter({ ...filter, ...ANY_CURRENCY_AND_PERIOD })}
            />
          }
          style={styles.notice}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  count: { flexGrow: 1, paddingLeft: space.xs },
  notice: { marginBottom: space.sm },
});
