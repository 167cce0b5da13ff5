import {
  WATER_PARAMS,
  breachOf,
  recordId,
  safeRange,
  type Unit,
  type WaterParam,
  type WaterSeries,
} from '@aquafarm/domain';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty, Notice, Pills, QueryView, Screen, type WayOut } from '@/components';
import { Select } from '@/components/forms';
import { useUnits } from '@/hooks/useFarmLists';
import { useFormat } from '@/hooks/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { useOnline } from '@/store/hooks';
import { NoUnits } from '../components/NoUnits';
import { ParamChart } from '../components/ParamChart';
import { UnsentReading } from '../components/UnsentReading';
import { useUnsentReadings } from '../hooks/useUnsentReadings';
import { useWaterSeriesQuery } from '../store/waterApi';

const DAYS_IN = { day: 1, week: 7, month: 30, year: 365 };
type Period = keyof typeof DAYS_IN;
const PERIODS = Object.keys(DAYS_IN) as Period[];
/** Sensors do not move the farm's revision, so their readings are asked for. */
const POLL_MS = 60_000;

/** What is out of range now comes first, and what was not measured last. */
function rankOf(param: WaterParam, { lines, rules }: WaterSeries): number {
  const lasts = lines.filter((line) => line.param === param).flatMap((line) => line.points.slice(-1));
  const [latest] = lasts.sort((a, b) => b[0] - a[0]);
  return !latest ? 2 : breachOf(safeRange(rules, param), latest[1]) ? 0 : 1;
}

const Charts = memo(function Charts({ water }: { water: WaterSeries }): ReactElement[] {
  const params = [...WATER_PARAMS].sort((a, b) => rankOf(a, water) - rankOf(b, water));
  return params.map((param) => <ParamChart key={param} param={param} water={water} />);
});

function NoReadings({ lastAt, log }: { lastAt: string | null; log: WayOut }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Empty
      icon="thermometer-outline"
      title={t(lastAt ? 'water.noneInPeriod' : 'water.noReadings')}
      hint={lastAt ? t('water.lastReading', { when: format.moment(lastAt) }) : t('water.noReadingsHint')}
      action={log}
    />
  );
}

function UnitWater({
  unit,
  units,
  navigation,
}: { unit: Unit; units: Unit[] } & Pick<ScreenProps<'Water'>, 'navigation'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useOnline();
  const [period, setPeriod] = useState<Period>('week');
  const unsent = useUnsentReadings(unit.id);
  const query = useWaterSeriesQuery(
    { unitId: unit.id, days: DAYS_IN[period] },
    { pollingInterval: useIsFocused() ? POLL_MS : 0, refetchOnMountOrArgChange: true },
  );
  const { currentData: water, refetch } = query;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  const log = { label: t('water.logReading'), onPress: () => navigation.navigate('ReadingForm', { unitId: unit.id }) };

  return (
    <Screen add={water && !water.lines.length && !unsent.length ? undefined : log}>
      <Select
        label={t('water.unit')}
        options={units.map(({ id, name }) => ({ value: id, label: name }))}
        value={unit.id}
        onChange={(unitId) => navigation.setParams({ unitId })}
      />
      <Pills<Period>
        label={t('water.period')}
        options={PERIODS.map((value) => ({ value, label: t(`water.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {!isOnline && (
        <Notice
          icon="cloud-offline-outline"
          text={
            water?.lines.length
              ? t('water.chartsOutdated', { when: format.moment(water.to) })
              : t('water.chartsNeedSignal')
          }
        />
      )}
      {unsent.map((record) => (
        <UnsentReading key={recordId(record)} record={record} />
      ))}
      {(isOnline || water) && (
        <QueryView query={query}>
          {(data) =>
            data.lines.length ? (
              <Charts water={data} />
            ) : (
              !unsent.length && <NoReadings lastAt={data.last_at} log={log} />
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}

export function WaterScreen({ route, navigation }: ScreenProps<'Water'>): ReactElement {
  const units = useUnits();
  const unit = units.find(({ id }) => id === route.params?.unitId) ?? units[0];
  return unit ? (
    <UnitWater unit={unit} units={units} navigation={navigation} />
  ) : (
    <Screen>
      <NoUnits />
    </Screen>
  );
}
