import { farmDay } from '@aquafarm/domain';
import { useTranslation } from 'react-i18next';
import { useFormat, useZone } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/store/hooks';

/** "Last synced today at 09:40", or with the day if it is an earlier one. */
export function useSyncedText(): string {
  const { t } = useTranslation();
  const [format, tz, now] = [useFormat(), useZone(), useNow()];
  const syncedAt = useAppSelector((state) => state.device.syncedAt);
  if (!syncedAt) return t('sync.neverSynced');
  if (farmDay(syncedAt, tz) === farmDay(now, tz)) return t('sync.syncedToday', { time: format.time(syncedAt) });
  return t('sync.syncedOn', { when: format.moment(syncedAt) });
}
