import { gapsIn, type WeightRange } from '@aquafarm/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useFormat } from '@/hooks/useFormat';

export function GapNotices({ bands }: { bands: WeightRange[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return gapsIn(bands).map(({ min_g, max_g }) => (
    <Notice
      key={min_g}
      tone="warning"
      text={t('feed.tables.gap', { from: format.grams(min_g), to: format.grams(max_g) })}
    />
  ));
}
