import { formatRate, type Application } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DocumentCard, MediaCarousel } from '@/features/media';
import { FactRow, LinkedText, Section, Text, useColumnWidth } from '@/shared/components';
import { space } from '@/styles';
import { formatAnswer } from '../services/wording';

export function ApplicationContents({ application }: { application: Application }): ReactElement {
  const { side, status, samples, profileWork, coverNote, quote, answers, document } = application;
  const width = useColumnWidth(0);
  if (side === 'poster' && status === 'withdrawn') {
    return (
      <Text color="secondary">
        This application was withdrawn, so its note, answers and files are no longer shown.
      </Text>
    );
  }
  const work = samples.length > 0 ? samples : profileWork;
  const isBare = samples.length + answers.length === 0 && !coverNote && !quote && !document;

  return (
    <>
      {isBare && (
        <Text color="secondary">{`${side === 'poster' ? 'They' : 'You'} applied with the profile alone.`}</Text>
      )}
      {work.length > 0 && (
        <View style={styles.group}>
          {samples.length === 0 && (
            <Text variant="small" color="secondary">
              From their profile
            </Text>
          )}
          <View style={styles.edgeToEdge}>
            <MediaCarousel media={work} width={width} />
          </View>
        </View>
      )}
      {quote && <FactRow icon="cash-outline" label="Quote" value={formatRate(quote)} />}
      {coverNote ? (
        <Section title="Cover note">
          <LinkedText selectable text={coverNote} />
        </Section>
      ) : null}
      {answers.length > 0 && (
        <Section title="Answers">
          {answers.map((answer) => (
            <View key={answer.questionId}>
              <Text variant="small" color="secondary">
                {answer.question}
              </Text>
              <LinkedText selectable text={formatAnswer(answer)} />
            </View>
          ))}
        </Section>
      )}
      {document && <DocumentCard media={document} />}
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: space.xs }, edgeToEdge: { marginHorizontal: -space.lg } });
