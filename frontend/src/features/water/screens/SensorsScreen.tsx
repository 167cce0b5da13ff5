import type { Sensor } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Empty, ListCard, ListScreen, QueryView, Text, useConfirm } from '@/components';
import { useDevice } from '@/features/sync/components/DeviceProvider';
import { useAttempt } from '@/hooks/useAttempt';
import { sortByName } from '@/hooks/useFarmLists';
import { useFormat } from '@/hooks/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { useFarm } from '@/store/hooks';
import { formatMeasure } from '../measures';
import { useRevokeSensorMutation, useSensorsQuery } from '../store/waterApi';

const POLL_MS = 10_000;
const TONES = { ok: 'green', waiting: 'info', stale: 'warning', revoked: 'neutral' } as const;

function SensorCard({ sensor }: { sensor: Sensor }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { units } = useFarm();
  const device = useDevice();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const [revokeSensor] = useRevokeSensorMutation();
  const { id, name, last_seen, last_discard } = sensor;
  const status = sensor.status === 'ok' && !last_seen ? 'waiting' : sensor.status;

  const revoke = async (): Promise<void> => {
    const question = { title: t('water.revokeTitle', { name }), body: t('water.revokeBody'), yes: t('water.revoke') };
    if ((await confirm({ ...question, danger: true })) && (await attempt(() => revokeSensor(id).unwrap())))
      await device.sync();
  };

  return (
    <ListCard
      title={name}
      subtitle={units[sensor.unit_id]?.name}
      icon="hardware-chip-outline"
      tone={TONES[status]}
      badges={<Badge tone={TONES[status]} label={t(`water.status.${status}`)} />}
      footer={
        status !== 'revoked' && (
          <Button
            kind="plain"
            size="small"
            icon="ban-outline"
            label={t('water.revoke')}
            spoken={t('water.revokeSensor', { name })}
            onPress={revoke}
          />
        )
      }
    >
      {last_seen && <Text variant="small">{t('water.lastSeen', { when: format.moment(last_seen) })}</Text>}
      {last_discard && (
        <Text variant="small" tone="muted">
          {t('water.discards', {
            count: sensor.discards,
            last: `${t(`water.param.${last_discard.field}`)} ${formatMeasure(format, last_discard.field, last_discard.value)}`,
          })}
        </Text>
      )}
    </ListCard>
  );
}

export function SensorsScreen({ navigation }: ScreenProps<'Sensors'>): ReactElement {
  const { t } = useTranslation();
  const { farm, units } = useFarm();
  const query = useSensorsQuery(farm.id, { pollingInterval: POLL_MS, refetchOnMountOrArgChange: true });
  const add = { label: t('water.addSensor'), onPress: () => navigation.navigate('SensorForm') };
  const revokedLast = ({ status, unit_id, name }: Sensor): string =>
    `${Number(status === 'revoked')} ${units[unit_id]?.name} ${name}`;
  return (
    <QueryView query={query}>
      {(sensors) => (
        <ListScreen
          data={sortByName(sensors, revokedLast)}
          keyExtractor={(sensor) => sensor.id}
          renderItem={({ item }) => <SensorCard sensor={item} />}
          add={sensors.length ? add : undefined}
          ListEmptyComponent={
            <Empty
              icon="hardware-chip-outline"
              title={t('water.noSensors')}
              hint={t('water.noSensorsHint')}
              action={add}
            />
          }
        />
      )}
    </QueryView>
  );
}
