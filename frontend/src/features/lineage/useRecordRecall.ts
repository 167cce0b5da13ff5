import type { HealthRecord } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components';
import { EVENT_ICONS } from '@/constants/icons';
import { useFormat } from '@/hooks/useFormat';

/** The row that leads to where a health record's fish went. */
export function useRecordRecall(): (record: HealthRecord) => Action {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return ({ id, kind, product, start }) => ({
    icon: EVENT_ICONS[kind],
    label: t('lineage.recallRecord', { name: product ?? t(`common.eventType.${kind}`) }),
    detail: t('lineage.recallRecordHint', { day: format.day(start) }),
    onPress: () => navigation.navigate('Recall', { healthId: id }),
  });
}
