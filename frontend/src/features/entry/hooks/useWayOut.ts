import { shiftInstant, type EventInput } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { WayOut } from '@/components';
import type { Navigation } from '@/navigation/routes';
import type { Failure } from '@/services/http';
import { useCan } from '@/store/hooks';

/** The button that leads out of a refusal. The screen under it stays as it is, with all that was typed. */
export function useWayOut(): (failure: Failure, refused?: EventInput, keepsItsPlace?: boolean) => WayOut | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const canRecount = useCan('manage_batches');
  return ({ code, event_id: eventId, batch_id: batchId }, refused, keepsItsPlace) => {
    if (code === 'exceeds_count' && refused && canRecount) {
      const params = {
        batchId: refused.batch_id,
        // At one instant events go by arrival, and a correction has arrived already.
        at: keepsItsPlace ? shiftInstant(refused.at, -1) : refused.at,
        ...(refused.type === 'harvest' && refused.payload.final && { count: String(refused.payload.count) }),
      };
      return { label: t('entry.wayOut.recount'), onPress: () => navigation.navigate('RecountForm', params) };
    }
    if ((code !== 'breaks_later_event' && code !== 'harvest_hold') || !eventId || !batchId) return undefined;
    return { label: t(`entry.wayOut.${code}`), onPress: () => navigation.push('EventDetail', { batchId, eventId }) };
  };
}
