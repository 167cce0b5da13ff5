import { isOverfed, type Ration } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Figures } from '@/components';
import { ResultCard } from '@/components/forms';
import { useFormat } from '@/hooks/useFormat';
import { Progress } from './Progress';

export function RationFigures({ ration, fed_g }: { ration: Ration; fed_g: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const hint = t('feed.feeding.share', { product: ration.product, rate: format.percent(ration.rate_pct, 2) });
  return (
    <Card>
      <Figures
        figures={[
          { value: format.kg(ration.kg), label: t('feed.feeding.projected'), hint },
          { value: format.kg(fed_g / 1000), label: t('feed.feeding.logged') },
        ]}
      />
    </Card>
  );
}

export function DayTotal({ ration, total_g }: { ration: Ration; total_g: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [share, isOver] = [total_g / 1000 / ration.kg, isOverfed(ration, total_g)];
  return (
    <ResultCard
      text={t('feed.feeding.dayTotal', { total: format.kg(total_g / 1000), projected: format.kg(ration.kg) })}
      detail={isOver ? t('feed.feeding.over', { percent: format.percent(100 * (share - 1), 0) }) : undefined}
    >
      <Progress share={share} isOver={isOver} />
    </ResultCard>
  );
}
