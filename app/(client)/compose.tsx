import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ComposeForm, type ComposeParams } from '@/components/mail/compose-form';
import { Screen } from '@/components/ui/screen';
import { ROUTES } from '@/constants/routes';

export default function ComposeScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<ComposeParams>();
  return (
    <Screen title={t(params.entryId ? 'mail.editMessage' : 'mail.newMessage')}>
      <ComposeForm key={ROUTES.compose(params)} {...params} />
    </Screen>
  );
}
