import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/forms';
import { useUnits } from '@/hooks/useFarmLists';

export function UnitField(): ReactElement {
  const { t } = useTranslation();
  const options = useUnits().map(({ id, name }) => ({ value: id, label: name }));
  return <SelectField name="unit_id" label={t('water.unit')} options={options} />;
}
