import type { FarmNotification, Subject } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components';
import { farmChosen } from '@/features/accounts/store/sessionSlice';
import type { Navigation } from '@/navigation/routes';
import { useAppDispatch, useAppSelector, useCan } from '@/store/hooks';
import { useMarkReadMutation } from '../store/notificationApi';

function openRecord({ navigate }: Navigation, { kind, ref_id, facts }: Subject): void {
  switch (kind) {
    case 'water':
      return navigate('Tabs', { screen: 'Water', params: { unitId: facts.unit_id } }, { pop: true });
    case 'low_stock':
      return navigate('Tabs', { screen: 'Warehouse' }, { pop: true });
    case 'missed_feeding':
      return navigate('BatchDetail', { batchId: ref_id, tab: 'timeline' });
    case 'treatment_end':
      return navigate('BatchDetail', { batchId: facts.batch_id, tab: 'health' });
    case 'harvest_refused':
      return navigate('BatchDetail', { batchId: ref_id, tab: 'health' });
    case 'hold_breach':
      return navigate('EventDetail', { batchId: facts.batch_id, eventId: ref_id });
  }
}

/** The alert that its reader changed farm for. It is kept here because a change of farm mounts every screen anew. */
let carried: FarmNotification | undefined;

export function takeCarriedAlert(): FarmNotification | undefined {
  const alert = carried;
  carried = undefined;
  return alert;
}

/** Marks a notification as read and opens its record. For one of another farm it first offers to go there. */
export function useOpenNotification(): (item: FarmNotification) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const farmId = useAppSelector((state) => state.session.farmId);
  const canSeeRecords = useCan('see_records');
  const [markRead] = useMarkReadMutation();
  return async (item) => {
    if (item.farm_id !== farmId) {
      const title = t('notifications.switchTitle', { farm: item.farm_name });
      const question = { title, body: t('notifications.switchBody'), yes: t('notifications.switchFarm') };
      if (!(await confirm(question))) return;
      carried = item;
      dispatch(farmChosen(item.farm_id));
      return;
    }
    if (!item.read) void markRead(item.id);
    if (canSeeRecords) openRecord(navigation, item);
  };
}
