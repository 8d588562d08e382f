import { formatPay, JOB_LIMITS } from '@creative-network/contract';
import { useEffect, useRef, type ReactElement } from 'react';
import { useFormContext, useFormState, useWatch, type UseFieldArrayReturn } from 'react-hook-form';
import { View } from 'react-native';
import { Button, confirm, Icon, IconButton, Section, Tappable, Text } from '@/shared/components';
import { isolate } from '@/shared/services';
import { makeStyles, radius, size, space } from '@/styles';
import { readPay } from '../../services/typedPay';
import { blankRole, type PostingValues } from './postingValues';
import { RoleFields } from './RoleFields';

interface RoleCardProps {
  index: number;
  isOpen: boolean;
  onToggle: () => void;
  onRemove: (() => void) | undefined;
  /** Called with the card once it has unfolded, to bring it into view. */
  onShown: ((card: View) => void) | undefined;
}

function RoleCard({ index, isOpen, onToggle, onRemove, onShown }: RoleCardProps): ReactElement {
  const styles = useStyles();
  const { control } = useFormContext<PostingValues>();
  const role = useWatch({ control, name: `roles.${index}` });
  const isFaulty = Boolean(useFormState({ control, name: `roles.${index}` }).errors.roles?.[index]);
  const name = role.title.trim() || `Role ${index + 1}`;
  const card = useRef<View>(null);
  const wasOpen = useRef(index === 0 && isOpen);

  useEffect(() => {
    if (isOpen && !wasOpen.current && card.current) onShown?.(card.current);
    wasOpen.current = isOpen;
  }, [isOpen, onShown]);

  async function removeAfterAsking(): Promise<void> {
    const question = {
      title: `Remove ${isolate(name)}?`,
      message: 'What you typed for this role is lost.',
      confirmLabel: 'Remove',
      destructive: true,
    };
    if (!(role.title || role.description) || (await confirm(question))) onRemove?.();
  }

  return (
    <View ref={card} style={[styles.card, isFaulty && styles.faulty]}>
      <View style={styles.head}>
        <Tappable aria-expanded={isOpen} onPress={onToggle} style={styles.toggle}>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="brand" />
          <View style={styles.words}>
            <Text weight="bold" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="small" color={isFaulty ? 'error' : 'secondary'}>
              {isFaulty ? 'Needs a look' : formatPay(readPay(role).pay)}
            </Text>
          </View>
        </Tappable>
        {onRemove && <IconButton icon="trash-outline" label={`Remove ${name}`} onPress={removeAfterAsking} />}
      </View>
      <View style={isOpen && styles.fields}>
        <RoleFields index={index} folded={!isOpen} />
      </View>
    </View>
  );
}

interface RoleListProps {
  roles: UseFieldArrayReturn<PostingValues, 'roles'>;
  openRole: number | null;
  onOpen: (index: number | null) => void;
  onShown: RoleCardProps['onShown'];
}

/** A project's roles, with one unfolded at a time. */
export function RoleList({ roles, openRole, onOpen, onShown }: RoleListProps): ReactElement {
  const { getValues } = useFormContext<PostingValues>();
  const count = roles.fields.length;

  function add(): void {
    roles.append(blankRole(getValues('roles').at(-1)), { focusName: `roles.${count}.title` });
    onOpen(count);
  }

  function remove(index: number): void {
    roles.remove(index);
    onOpen(null);
  }

  return (
    <Section
      title="Roles"
      hint="Each is listed as a job, with its own pay and applicants. You can add more later."
    >
      {roles.fields.map(({ id }, index) => (
        <RoleCard
          key={id}
          index={index}
          isOpen={index === openRole}
          onToggle={() => onOpen(index === openRole ? null : index)}
          onRemove={count > 1 ? () => remove(index) : undefined}
          onShown={onShown}
        />
      ))}
      {count < JOB_LIMITS.roles && <Button variant="outline" icon="add" label="Add role" onPress={add} />}
    </Section>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    marginHorizontal: -space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  faulty: { borderColor: colors.error },
  head: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs, backgroundColor: colors.card },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.control,
    padding: space.sm,
    outlineOffset: -2,
  },
  words: { flex: 1 },
  fields: { gap: space.lg, padding: space.sm, paddingBottom: 0 },
}));
