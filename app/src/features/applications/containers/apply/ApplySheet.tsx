import { formatPay, HIRING_LIMITS, LIMITS, type Job, type Media } from '@creative-network/contract';
import { useState, type ReactElement } from 'react';
import { AttachmentsField } from '@/features/media';
import { ActingAsRow } from '@/features/switcher';
import { Button, FormRate, FormText, Section, Sheet, SubmitButton } from '@/shared/components';
import { isolate, showError } from '@/shared/services';
import { draftUploads } from './applyForm';
import { QuestionField } from './QuestionField';
import { SamplePicker } from './SamplePicker';
import { useApply } from './useApply';

interface ApplySheetProps {
  job: Job;
  visible: boolean;
  onClose: () => void;
}

export function ApplySheet({ job, visible, onClose }: ApplySheetProps): ReactElement {
  const { control, samples, document, submit, isSending } = useApply(job, onClose);
  const [isPicking, setIsPicking] = useState(false);
  const stopPicking = (): void => setIsPicking(false);

  function toggleSample(media: Media): void {
    const chosen = samples.items.find((item) => item.media?.id === media.id);
    if (chosen) return samples.remove(chosen.key);
    if (samples.items.length >= samples.max) return showError(`You can send at most ${samples.max} samples`);
    samples.reset([...samples.saved, ...draftUploads([media])]);
  }

  if (isPicking) {
    return (
      <Sheet
        visible={visible}
        fill
        title="Choose samples"
        onClose={stopPicking}
        footer={
          <Button grow label={`Done (${samples.items.length} of ${samples.max})`} onPress={stopPicking} />
        }
      >
        <SamplePicker
          chosenIds={samples.items.map(({ media }) => media?.id)}
          onToggle={toggleSample}
          onUpload={() => {
            stopPicking();
            void samples.pick('library');
          }}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      visible={visible}
      title={`Apply: ${isolate(job.title)}`}
      onClose={onClose}
      footer={
        <SubmitButton
          label="Submit application"
          obstacle={samples.obstacle ?? document.obstacle}
          loading={isSending}
          onPress={submit}
        />
      }
    >
      <ActingAsRow label="Applying as" />
      <Section
        title="Work samples"
        hint={`Optional, up to ${HIRING_LIMITS.samples}. The poster sees them first.`}
      >
        <Button
          variant="outline"
          icon="albums-outline"
          label="Choose from my work"
          onPress={() => setIsPicking(true)}
        />
        <AttachmentsField uploads={samples} label="Your samples" hideLabel={samples.items.length === 0} />
      </Section>
      <FormText
        control={control}
        name="coverNote"
        label="Cover note"
        optional
        lines={4}
        max={LIMITS.coverNote}
        placeholder="Why you, for this job?"
      />
      {job.questions.map((question) => (
        <QuestionField key={question.id} question={question} control={control} />
      ))}
      <FormRate control={control} name="quote" label="Your quote" hint={`This job: ${formatPay(job)}`} />
      <AttachmentsField uploads={document} label="CV or other document" optional />
    </Sheet>
  );
}
