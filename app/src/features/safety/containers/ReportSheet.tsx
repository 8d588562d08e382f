import { api, LIMITS, newReport } from '@creative-network/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button, choicesOf, confirmDiscard, FormText, Sheet, Text } from '@/shared/components';
import { showToast, useApiMutation } from '@/shared/services';
import { ReasonList } from '../components/ReasonList';
import { dropFromLists } from '../services/cachedLists';
import { blockAfterAsking, SHOWN_IN, type SafetyTarget } from '../services/hiding';
import { REASON_LABELS } from '../services/reasons';

const REASONS = choicesOf(REASON_LABELS);

interface ReportSheetProps {
  target: SafetyTarget;
  onClose: () => void;
  onHidden?: () => void;
}

export function ReportSheet({ target, onClose, onHidden }: ReportSheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(newReport),
    defaultValues: { targetKind: target.kind, targetId: target.id, note: '' },
  });
  const { field: reason } = useController({ control: form.control, name: 'reason' });
  // Reporting the same thing again returns the first report, so a retry needs no client id.
  const report = useApiMutation(api.createReport, {
    form,
    refresh: SHOWN_IN[target.kind],
    onSuccess() {
      onClose();
      dropFromLists(target.id);
      onHidden?.();
      showToast('Reported and hidden. You can undo this in Settings.', {
        label: 'Block',
        onPress: () => void blockAfterAsking(target.owner),
      });
    },
  });

  async function close(): Promise<void> {
    if (!form.getValues('note') || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      visible
      title={`Report ${target.kind}`}
      onClose={close}
      footer={
        <Button
          label="Send report"
          grow
          disabled={!reason.value}
          loading={report.isPending}
          onPress={form.handleSubmit((body) => report.mutate({ body }))}
        />
      }
    >
      <Text variant="small" color="secondary">
        {`The people who run this network get your report, and the ${target.kind} is hidden from you. Its owner is not told.`}
      </Text>
      <ReasonList label="Reason" choices={REASONS} value={reason.value} onChange={reason.onChange} />
      <FormText control={form.control} name="note" label="Details" optional lines={2} max={LIMITS.comment} />
    </Sheet>
  );
}
