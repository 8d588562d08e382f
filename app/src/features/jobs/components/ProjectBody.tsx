import type { ProjectInput } from '@creative-network/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkedText, PageCover, Section } from '@/shared/components';
import { space } from '@/styles';
import { SettingFacts } from './JobBody';

interface ProjectBodyProps {
  project: ProjectInput;
  coverUrl: string | undefined;
  subtitle: string;
  /** Who is hiring. */
  byline: ReactNode;
}

export function ProjectBody({ project, coverUrl, subtitle, byline }: ProjectBodyProps): ReactElement {
  return (
    <>
      <View style={styles.edgeToEdge}>
        <PageCover url={coverUrl} title={project.title} subtitle={subtitle} />
      </View>
      <View style={styles.facts}>
        {byline}
        <SettingFacts setting={project} />
      </View>
      <Section title="Brief">
        <LinkedText selectable text={project.brief} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -space.lg }, facts: { gap: space.sm } });
