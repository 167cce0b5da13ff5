import { Refusal, WATER_PARAMS, byParam, measuredIn, readingSchema, type ReadingInput } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Screen, Text } from '@/components';
import { FormScreen, MomentField, Pair, useSchemaForm } from '@/components/forms';
import { useEntrySaver } from '@/hooks/useEntrySaver';
import { useUnits } from '@/hooks/useFarmLists';
import { useQueuedRecord } from '@/hooks/useQueuedRecord';
import { useRefusalText } from '@/hooks/useRefusalText';
import type { ScreenProps } from '@/navigation/routes';
import { now } from '@/services/clock';
import { MeasureField } from '../components/MeasureField';
import { NoUnits } from '../components/NoUnits';
import { UnitField } from '../components/UnitField';

export function ReadingFormScreen({ route }: ScreenProps<'ReadingForm'>): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const saveEntries = useEntrySaver();
  const refusalText = useRefusalText();
  const { clientId, record } = useQueuedRecord('/readings', route.params?.recordId);
  const wantedUnit = record?.body.unit_id ?? route.params?.unitId;
  const form = useSchemaForm(readingSchema, {
    client_id: clientId,
    unit_id: units.find(({ id }) => id === wantedUnit)?.id ?? '',
    at: record?.body.at ?? now(),
    ...byParam((param) => record?.body[param] ?? null),
  });

  const save = async (body: ReadingInput): Promise<boolean> => {
    if (!measuredIn(body).length) throw new Refusal('invalid', t('refusals.problem.no_values'));
    return saveEntries([{ path: '/readings', body }]);
  };

  if (!units.length)
    return (
      <Screen>
        <NoUnits />
      </Screen>
    );
  return (
    <FormScreen form={form} save={save}>
      {record?.refusal && <Notice tone="error" text={refusalText(record.refusal)} />}
      <UnitField />
      <MomentField name="at" />
      <Text variant="small" tone="muted">
        {t('water.fillWhatYouMeasured')}
      </Text>
      <Pair>
        {WATER_PARAMS.map((param) => (
          <MeasureField key={param} param={param} name={param} label={t(`water.param.${param}`)} />
        ))}
      </Pair>
    </FormScreen>
  );
}
