import { codeIn, type HealthRecord, type Hold } from '@aquafarm/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Notice, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useFarm } from '@/store/hooks';

export function useHoldLabel(): (hold: Hold) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ allowed_on }) =>
    allowed_on ? t('common.hold.badge', { day: format.day(allowed_on) }) : t('common.hold.badgeOpen');
}

export function HoldBadge({ hold }: { hold: Hold }): ReactElement {
  const label = useHoldLabel()(hold);
  return <Badge tone="warning" icon="hand-left" label={label} />;
}

/** The release day, each record that holds the batch's fish, and the batch that it came from. */
export function HoldNotice({
  hold,
  batchId,
  children,
}: {
  hold: Hold;
  batchId: string;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { books } = useFarm();
  const describe = ({ kind, product, start, batch_id }: HealthRecord): string =>
    t(batch_id === batchId ? 'common.hold.record' : 'common.hold.inherited', {
      record: product ? `${t(`common.eventType.${kind}`)} (${product})` : t(`common.eventType.${kind}`),
      start: format.day(start),
      code: codeIn(books, batch_id, batchId),
    });
  const title = hold.allowed_on
    ? t('common.hold.title', { day: format.day(hold.allowed_on) })
    : t('common.hold.titleOpen');
  return (
    <Notice tone="warning" icon="hand-left" title={title}>
      {hold.records.map((record) => (
        <Text key={record.id} variant="small">
          {describe(record)}
        </Text>
      ))}
      {children}
    </Notice>
  );
}
