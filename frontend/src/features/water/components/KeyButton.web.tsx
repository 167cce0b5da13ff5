import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { showToast } from '@/services/toast';

export function KeyButton({ sensorKey }: { sensorKey: string }): ReactElement {
  const { t } = useTranslation();
  const copy = async (): Promise<void> => {
    try {
      await navigator.clipboard.writeText(sensorKey);
      showToast(t('water.copied'));
    } catch {
      // A page served over plain HTTP has no clipboard.
      showToast(t('water.copyByHand'), 'info');
    }
  };
  return <Button kind="outline" icon="copy-outline" label={t('water.copyKey')} onPress={copy} />;
}
