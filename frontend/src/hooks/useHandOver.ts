import { useTranslation } from 'react-i18next';
import { showToast } from '@/services/toast';

/** Hands something to another app, and says so if the device would not take it. */
export function useHandOver(): (action: () => Promise<unknown>) => Promise<void> {
  const { t } = useTranslation();
  return (action) =>
    action().then(
      () => undefined,
      () => showToast(t('reports.handOverFailed'), 'error'),
    );
}
