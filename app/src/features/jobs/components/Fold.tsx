import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, get } from 'react-hook-form';
import { View } from 'react-native';
import { Icon, Tappable, Text, type IconName } from '@/shared/components';
import { makeStyles, size, space } from '@/styles';

interface FoldProps {
  icon: IconName;
  title: string;
  /** What is inside: filled in so far, or else what it is for. */
  summary: string;
  /** The surrounding form's fields inside it. An error in one unfolds it. */
  fields: string[];
  children: ReactNode;
}

/** An optional part of a form, folded away until it is wanted. */
export function Fold({ icon, title, summary, fields, children }: FoldProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { errors } = useFormState({ name: fields });
  if (!isOpen && fields.some((field) => get(errors, field))) setIsOpen(true);

  return (
    <View style={styles.fold}>
      <Tappable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.head}>
        <Icon name={icon} color="brand" />
        <View style={styles.words}>
          <Text weight="semibold">{title}</Text>
          <Text variant="small" color="secondary" numberOfLines={1}>
            {summary}
          </Text>
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="secondary" />
      </Tappable>
      {isOpen && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fold: { borderTopWidth: 1, borderTopColor: colors.field },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  content: { gap: space.md, paddingTop: space.xs, paddingBottom: space.lg },
}));
