import type { JobBrief } from '@creative-network/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Card, Text } from '@/shared/components';
import { joinFacts } from '@/shared/services';
import { space } from '@/styles';

interface JobBriefCardProps {
  /** Null for a job that is gone. */
  job: JobBrief | null;
  onPress?: () => void;
  /** Marks and facts in a row under the title. */
  children?: ReactNode;
  footer?: ReactNode;
}

export function JobBriefCard({ job, onPress, children, footer }: JobBriefCardProps): ReactElement {
  return (
    <Card bar onPress={onPress} footer={footer}>
      <View style={styles.row}>
        {job && <Avatar profile={job.poster} size="post" />}
        <View style={styles.words}>
          <Text weight="bold" color={job ? 'text' : 'secondary'} numberOfLines={2}>
            {job?.title ?? 'This job is no longer available'}
          </Text>
          {job && (
            <Text variant="small" color="secondary" numberOfLines={2}>
              {joinFacts(job.poster.displayName, job.projectTitle)}
            </Text>
          )}
        </View>
      </View>
      {children ? <View style={[styles.row, styles.marks]}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  marks: { flexWrap: 'wrap' },
  words: { flex: 1 },
});
