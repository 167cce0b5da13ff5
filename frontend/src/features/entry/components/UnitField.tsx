import type { Instant } from '@aquafarm/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { SelectField, useField } from '@/components/forms';
import { sortByName } from '@/hooks/useFarmLists';
import { batchesAt } from '../hooks/useBatchForm';
import { useEntryScope } from './entryScreen';

/** A choice of unit. Each is named with the batches that it held at `at`. */
export function UnitField({ name, label, at }: { name: string; label: string; at: Instant }): ReactElement {
  const { t } = useTranslation();
  const { farm } = useEntryScope();
  const [{ value: chosen }, error] = useField(name);
  const options = useMemo(() => {
    // An old entry may name a unit that has been deleted since.
    const units = Object.values(farm.units).filter((unit) => !unit.deleted_at || unit.id === chosen);
    return sortByName(units, (unit) => unit.name).map((unit) => {
      const codes = batchesAt(farm, unit.id, at).map((batch) => batch.code);
      return { value: unit.id, label: `${unit.name} (${codes.join(', ') || t('entry.choice.empty')})` };
    });
  }, [farm, at, chosen, t]);
  if (!options.length) return <Notice tone={error ? 'error' : 'warning'} text={t('entry.choice.noUnits')} />;
  return <SelectField name={name} label={label} options={options} />;
}
