import { useTranslation } from 'react-i18next';
import { useHandOver } from '@/hooks/useHandOver';
import { showToast } from '../toast';
import { outlet } from './outlet';

/** Hands a text to the share sheet. Where it goes to the clipboard instead, `copied` says so. */
export function useShareText(): (text: string, copied: string) => Promise<void> {
  const { t } = useTranslation();
  const handOver = useHandOver();
  return (text, copied) =>
    handOver(async () => {
      const outcome = await outlet.shareText(text);
      if (outcome === 'copied') showToast(copied);
      if (outcome === 'unavailable') showToast(t('users.copyByHand'), 'info');
    });
}
