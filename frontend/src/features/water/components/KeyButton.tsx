import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { Button } from '@/components';
import { useAttempt } from '@/hooks/useAttempt';

/** Hands a sensor's key to the share sheet, which also offers to copy it. */
export function KeyButton({ sensorKey }: { sensorKey: string }): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const share = (): Promise<boolean> => attempt(() => Share.share({ message: sensorKey }));
  return <Button kind="outline" icon="share-outline" label={t('water.shareKey')} onPress={share} />;
}
