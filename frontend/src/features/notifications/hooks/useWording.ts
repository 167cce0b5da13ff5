import type { FarmNotification } from '@aquafarm/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useAppSelector } from '@/store/hooks';
import { wordNotification, type Wording } from '../wording';

export function useWording(): (item: FarmNotification) => Wording {
  const { t } = useTranslation();
  const format = useFormat();
  const farmId = useAppSelector((state) => state.session.farmId);
  return (item) => wordNotification(item, t, format, farmId);
}
