import { recordId, type Entry } from '@aquafarm/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useRefusalText } from '@/hooks/useRefusalText';
import { useAppSelector, useFarm } from '@/store/hooks';
import { usePreview } from '../hooks/usePreview';
import { useWayOut } from '../hooks/useWayOut';
import { BreachNotice, Changes } from './Changes';

/** What a correction or deletion would change, in its batch and that batch's relatives, or why it is refused. */
export function ChangePreview({ entries }: { entries: Entry[] }): ReactNode {
  const { t } = useTranslation();
  const refusalText = useRefusalText();
  const wayOut = useWayOut();
  const ids = entries.map(recordId);
  const isQueued = useAppSelector(({ device }) =>
    device.records.some((record) => !record.refusal && ids.includes(recordId(record))),
  );
  const preview = usePreview(isQueued ? [] : entries, useFarm());
  if (!preview) return null;
  if (preview.refused) {
    const { refusal } = preview.refused;
    return <Notice tone="error" text={refusalText(refusal)} action={wayOut(refusal)} />;
  }
  if (preview.isUnknown) return <Notice text={t('entry.onlyServer')} />;
  return (
    <>
      <Changes preview={preview} />
      <BreachNotice preview={preview} />
    </>
  );
}
