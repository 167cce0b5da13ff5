import type { BatchView } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components';

/** The status as it is read: an active batch with no fish is "Empty". */
export function statusShown({ status, count_current }: BatchView): BatchView['status'] | 'empty' {
  return status === 'active' && count_current === 0 ? 'empty' : status;
}

export function BreachBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge tone="error" icon="alert-circle" label={t('batches.breach.badge')} />;
}

export function PendingBadge({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone="info" icon="cloud-upload-outline" label={label ?? t('common.pending')} />;
}
