import type { ReactElement } from 'react';
import { Button, FormScreen, Text } from '@/shared/components';
import { useLeave } from '@/shared/routes';
import { NewProfileFields } from '../../components/NewProfileFields';
import { useNewProfileForm } from '../../services/useNewProfileForm';

export function CreateBusinessProfileScreen(): ReactElement {
  const form = useNewProfileForm('business', useLeave());
  return (
    <FormScreen
      title="New business"
      footer={<Button grow label="Create and switch" loading={form.isBusy} onPress={form.submit} />}
    >
      <Text variant="small" color="secondary">
        A studio or company gets its own page, jobs and inbox. Nobody else can see that it belongs to you.
      </Text>
      <NewProfileFields form={form} />
    </FormScreen>
  );
}
