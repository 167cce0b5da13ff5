import type { Entry } from '@aquafarm/domain';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components';
import { useDevice } from '@/features/sync/components/DeviceProvider';
import { showToast } from '@/services/toast';
import { useRefusalText } from './useRefusalText';

function withConfirmation(entry: Entry): Entry {
  return entry.path === '/events' ? { ...entry, body: { ...entry.body, confirm: true } } : entry;
}

/**
 * Saves entries through the device, online or not, and says so. It throws a refusal, with the `index` of the entry
 * refused, and resolves to false when the user takes back an entry that needed confirmation.
 */
export function useEntrySaver(): (entries: Entry[]) => Promise<boolean> {
  const { t } = useTranslation();
  const device = useDevice();
  const confirm = useConfirm();
  const refusalText = useRefusalText();
  return async (entries) => {
    let entered = await device.enter(entries);
    if (entered.status === 'refused' && entered.refusal.code === 'needs_confirmation') {
      const question = {
        title: t('common.areYouSure'),
        body: refusalText(entered.refusal),
        yes: t('common.saveAnyway'),
      };
      if (!(await confirm(question))) return false;
      entered = await device.enter(entries.map(withConfirmation));
    }
    if (entered.status === 'refused') throw { ...entered.refusal, index: entered.index };
    if (entered.status === 'stored') showToast(t('common.saved'));
    else showToast(t('common.savedOnDevice'), 'info');
    return true;
  };
}
