import { measuredIn } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListCard, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useRefusalText } from '@/hooks/useRefusalText';
import { useFarm } from '@/store/hooks';
import type { ReadingRecord } from '../hooks/useUnsentReadings';
import { formatMeasure } from '../measures';

export function UnsentReading({ record: { body, refusal } }: { record: ReadingRecord }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const refusalText = useRefusalText();
  const { units } = useFarm();
  const tone = refusal ? 'error' : 'warning';
  return (
    <ListCard
      title={format.moment(body.at)}
      subtitle={units[body.unit_id]?.name}
      icon={refusal ? 'alert-circle-outline' : 'cloud-upload-outline'}
      tone={tone}
      edge={tone}
      badges={<Badge tone={tone} label={t(refusal ? 'water.refused' : 'common.pending')} />}
      columns={measuredIn(body).map(([param, value]) => ({
        label: t(`water.param.${param}`),
        value: formatMeasure(format, param, value),
      }))}
      onPress={refusal && (() => navigation.navigate('ReadingForm', { recordId: body.client_id }))}
    >
      {refusal && (
        <Text variant="small" tone="error">
          {refusalText(refusal)}
        </Text>
      )}
    </ListCard>
  );
}
