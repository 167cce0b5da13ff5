import type { BatchView, Happening } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, IconTile, type Tone } from '@/components';
import { EVENT_ICONS } from '@/constants/icons';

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

export function EventIcon({
  event,
}: {
  event: Happening & { deleted?: boolean; hold_breach?: boolean };
}): ReactElement {
  const { type, payload, deleted, hold_breach } = event;
  const usual: Tone = type === 'health' ? 'warning' : type === 'mortality' || type === 'feeding' ? 'neutral' : 'green';
  const tone = deleted ? 'neutral' : hold_breach ? 'error' : usual;
  return <IconTile round name={EVENT_ICONS[type === 'health' ? payload.kind : type]} tone={tone} />;
}
