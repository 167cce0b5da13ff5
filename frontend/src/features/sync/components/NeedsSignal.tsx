import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useRefusalText } from '@/hooks/useRefusalText';
import { toFailure } from '@/services/http';
import { useDevice } from './DeviceProvider';

interface NeedsSignalProps {
  /** What is missing from the screen. */
  text: string;
  query: { error?: unknown; refetch(): unknown };
}

/** Stands above what this device knows by itself, when the server could not be asked for the rest. */
export function NeedsSignal({ text, query }: NeedsSignalProps): ReactElement {
  const { t } = useTranslation();
  const refusalText = useRefusalText();
  const device = useDevice();
  const retry = (): void => {
    void device.sync();
    query.refetch();
  };
  const failure = query.error ? toFailure(query.error) : undefined;
  const isFault = failure && failure.code !== 'unreachable' && failure.code !== 'not_found';
  return (
    <Notice
      icon="cloud-offline-outline"
      title={isFault ? refusalText(failure) : undefined}
      text={text}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}
