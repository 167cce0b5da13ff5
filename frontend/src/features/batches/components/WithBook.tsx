import { notFound, type SharedBook } from '@aquafarm/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty, LoadError, Loading } from '@/components';
import { useDevice } from '@/features/sync/components/DeviceProvider';
import { useAppSelector } from '@/store/hooks';

/** Gives a batch's book from this device, after fetching it if the device lacks it. */
export function WithBook({
  batchId,
  children,
}: {
  batchId?: string;
  children(book: SharedBook): ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const book = useAppSelector((state) => state.device.farm?.books[batchId ?? '']);
  const [error, setError] = useState<unknown>();
  const isDue = !book && !error;
  useEffect(() => {
    if (isDue) (batchId ? device.fetchBook(batchId) : Promise.reject(notFound('batch'))).catch(setError);
  }, [device, batchId, isDue]);

  if (book?.batch.removed) return <Empty icon="trash-outline" title={t('common.batchRemoved')} />;
  if (book) return children(book);
  return error ? <LoadError error={error} onRetry={() => setError(undefined)} /> : <Loading />;
}
