import type { WaterParam } from '@aquafarm/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { formatMeasure } from '../measures';

/** Says when a rule alerts. */
export function useRuleText(): (rule: { param: WaterParam; min?: number | null; max?: number | null }) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ param, ...limits }) => {
    const [min = '', max = ''] = [limits.min, limits.max].map((limit) =>
      typeof limit === 'number' ? formatMeasure(format, param, limit) : '',
    );
    if (min && max) return t('water.alertsOutside', { min, max });
    return min ? t('water.alertsBelow', { min }) : t('water.alertsAbove', { max });
  };
}
