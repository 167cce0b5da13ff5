import { foldText } from '@aquafarm/domain';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/services/toast';

export { outlet } from './outlet';

/** A name that every file system takes, made of typed text. */
export function fileName(...parts: (string | undefined)[]): string {
  const words = parts.flatMap(
    (part) =>
      foldText(part ?? '')
        .slice(0, 40)
        .match(/[a-z0-9]+/g) ?? [],
  );
  return words.join('-');
}

/** Hands something to another app, and says so if the device would not take it. */
export function useHandOver(): (action: () => Promise<unknown>) => Promise<void> {
  const { t } = useTranslation();
  return (action) =>
    action().then(
      () => undefined,
      () => showToast(t('reports.handOverFailed'), 'error'),
    );
}
