import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useUnsent } from '../hooks/useUnsent';

/** Says what the batch's figures leave out, and what they count ahead of the server. */
export function UnsentNotice({ batchId }: { batchId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pending, red } = useUnsent()(batchId);
  const toOutbox = { label: t('screens.Outbox'), onPress: () => navigation.navigate('Outbox') };
  return (
    <>
      {red > 0 && <Notice tone="error" text={t('batches.refusedNotice', { count: red })} action={toOutbox} />}
      {pending > 0 && <Notice icon="cloud-upload-outline" text={t('batches.pendingNotice', { count: pending })} />}
    </>
  );
}
