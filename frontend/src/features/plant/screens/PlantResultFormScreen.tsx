import { filletYield, plantResultSchema, type HarvestView, type PlantResultInput } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, Notice, QueryView } from '@/components';
import {
  FormScreen,
  NumberField,
  Pair,
  ResultCard,
  TextField,
  useSchemaForm,
  useValidValues,
} from '@/components/forms';
import { EVENT_ICONS } from '@/constants/icons';
import { useDevice } from '@/features/sync/components/DeviceProvider';
import { useFormat } from '@/hooks/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/services/toast';
import { useHarvestAtPlantQuery, useSavePlantResultMutation } from '../store/plantApi';

const KG = { unit: 'kg', meaning: 'measure' } as const;

function ResultForm({ harvest }: { harvest: HarvestView }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const device = useDevice();
  const [savePlantResult] = useSavePlantResultMutation();
  const { id, batch_code, species, at, total_kg, hold_breach, result } = harvest;
  const blank = { received_kg: total_kg, gutted_kg: null, fillet_kg: null, rejects_kg: null, grade: null };
  const { received_kg, gutted_kg, fillet_kg, rejects_kg, grade } = result ?? blank;
  const form = useSchemaForm(plantResultSchema, {
    harvest_event_id: id,
    received_kg,
    gutted_kg,
    fillet_kg,
    rejects_kg,
    grade: grade ?? '',
  });
  const valid = useValidValues(form, plantResultSchema);

  const save = async (values: PlantResultInput): Promise<void> => {
    await savePlantResult(values).unwrap();
    await device.sync();
    showToast(t('common.saved'));
  };

  const liveYield = valid && (
    <ResultCard
      text={t('plant.yieldIs', { percent: format.percent(filletYield(valid)) })}
      detail={t('plant.yieldDetail', { fillet: format.kg(valid.fillet_kg), received: format.kg(valid.received_kg) })}
    />
  );
  return (
    <FormScreen form={form} save={save} result={liveYield}>
      <ListCard
        title={batch_code}
        subtitle={[species, format.dayOf(at), format.kg(total_kg)].join(' · ')}
        icon={EVENT_ICONS.harvest}
      />
      {hold_breach && <Notice tone="error" title={t('plant.breach')} text={t('plant.breachHint')} />}
      <Pair>
        <NumberField name="received_kg" label={t('plant.received')} {...KG} />
        <NumberField name="fillet_kg" label={t('plant.fillet')} {...KG} />
      </Pair>
      <Pair>
        <NumberField name="gutted_kg" label={t('plant.gutted')} optional {...KG} />
        <NumberField name="rejects_kg" label={t('plant.rejects')} optional {...KG} />
      </Pair>
      <TextField name="grade" label={t('plant.grade')} optional autoCapitalize="characters" />
    </FormScreen>
  );
}

export function PlantResultFormScreen({ route }: ScreenProps<'PlantResultForm'>): ReactElement {
  const query = useHarvestAtPlantQuery(route.params?.harvestId);
  return <QueryView query={query}>{(harvest) => <ResultForm harvest={harvest} />}</QueryView>;
}
