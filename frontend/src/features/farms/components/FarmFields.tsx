import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components';
import { Pair, SelectField, TextField } from '@/components/forms';
import { timeZones } from '@/services/timeZones';

/** The fields of `farmSchema`. */
export function FarmFields({ isZoneLocked }: { isZoneLocked?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [ownZone] = useState<string>(useFormContext().getValues('tz'));
  const [zones] = useState(() =>
    [...new Set([ownZone, 'UTC', ...timeZones()])]
      .sort()
      .map((value) => ({ value, label: value.replaceAll('_', ' ') })),
  );
  return (
    <>
      <TextField name="name" label={t('farms.farmName')} autoCapitalize="words" />
      <Pair>
        <TextField name="country" label={t('farms.country')} autoCapitalize="words" />
        <TextField name="region" label={t('farms.region')} optional autoCapitalize="words" />
      </Pair>
      {isZoneLocked ? (
        <Fact label={t('farms.zone')} value={ownZone} />
      ) : (
        <SelectField name="tz" label={t('farms.zone')} hint={t('farms.zoneHint')} options={zones} />
      )}
      <Fact label={t('farms.measures')} value={t('farms.metric')} />
    </>
  );
}
