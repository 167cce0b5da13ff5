import { farmDaysBetween, type UnitSpell } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components';
import { UNIT_ICONS } from '@/constants/icons';
import { useFormat, useZone } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useFarm } from '@/store/hooks';
import { useLineageWords } from '../useLineageWords';
import { Entry } from './Entry';
import { LongList } from './LongList';

export function UnitHistory({ spells, batchId }: { spells: UnitSpell[]; batchId: string }): ReactElement {
  const { t } = useTranslation();
  const [format, tz, now, words] = [useFormat(), useZone(), useNow(), useLineageWords()];
  const { units } = useFarm();
  return (
    <Card flush title={t('lineage.units')}>
      <LongList items={spells}>
        {({ batch_id, code, unit_id, from, until }, index) => (
          <Entry
            key={index}
            icon={UNIT_ICONS[units[unit_id]?.type ?? 'pond']}
            tone={batch_id === batchId ? 'green' : 'neutral'}
            title={words.unit(unit_id)}
            figure={t('common.days', { count: Math.max(0, farmDaysBetween(from, until ?? now, tz)) })}
            lines={[
              until
                ? `${format.dayOf(from)} – ${format.dayOf(until)}`
                : t('lineage.since', { day: format.dayOf(from) }),
              batch_id !== batchId && t('lineage.inBatch', { code }),
            ]}
          />
        )}
      </LongList>
    </Card>
  );
}
