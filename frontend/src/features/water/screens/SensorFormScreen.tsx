import { sensorSchema, type SensorInput } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Screen, Text } from '@/components';
import { FormScreen, TextField, useSchemaForm } from '@/components/forms';
import { useDevice } from '@/features/sync/components/DeviceProvider';
import { useUnits } from '@/hooks/useFarmLists';
import { useTitle } from '@/hooks/useTitle';
import type { ScreenProps } from '@/navigation/routes';
import { useShareText } from '@/services/share/useShareText';
import { useAppSelector } from '@/store/hooks';
import { NoUnits } from '../components/NoUnits';
import { UnitField } from '../components/UnitField';
import { useCreateSensorMutation } from '../store/waterApi';

function examplePost(server: string, key: string): string {
  const lines = [`curl ${server}/sensors/readings`, `-H 'X-Sensor-Key: ${key}'`, `-H 'Content-Type: application/json'`];
  return [...lines, `-d '{"do_mgl": 6.4, "temp_c": 27.1}'`].join(' \\\n  ');
}

function NewKey({ sensorKey, onDone }: { sensorKey: string; onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const shareText = useShareText();
  const server = useAppSelector((state) => state.session.server);
  return (
    <Screen>
      <Notice tone="warning" title={t('water.keyOnce')} text={t('water.keyOnceHint')} />
      <Card title={t('water.key')}>
        <Text selectable variant="strong" className="rounded-lg bg-page p-3">
          {sensorKey}
        </Text>
        <Button
          kind="outline"
          icon="share-outline"
          label={t('water.shareKey')}
          onPress={() => shareText(sensorKey, t('water.copied'))}
        />
      </Card>
      <Card title={t('water.example')}>
        <Text selectable variant="caption" className="rounded-lg bg-page p-3">
          {examplePost(server, sensorKey)}
        </Text>
      </Card>
      <Button size="large" label={t('common.done')} onPress={onDone} />
    </Screen>
  );
}

export function SensorFormScreen({ navigation }: ScreenProps<'SensorForm'>): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const device = useDevice();
  const [createSensor, { data: created }] = useCreateSensorMutation();
  const form = useSchemaForm(sensorSchema, { name: '', unit_id: units.length === 1 ? units[0]?.id : '' });
  useTitle(created?.name);

  const save = async (values: SensorInput): Promise<void> => {
    await createSensor(values).unwrap();
    await device.sync();
  };

  if (created) return <NewKey sensorKey={created.key} onDone={navigation.goBack} />;
  if (!units.length)
    return (
      <Screen>
        <NoUnits />
      </Screen>
    );
  return (
    <FormScreen form={form} save={save} saveLabel={t('water.createKey')} staysOpen>
      <TextField name="name" label={t('water.sensorName')} hint={t('water.sensorNameHint')} />
      <UnitField />
    </FormScreen>
  );
}
