import type { Batch } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, Select } from '@/components/forms';
import { useFarm } from '@/store/hooks';

interface Props {
  batches: Batch[];
  value?: string;
  onChange(batchId: string): void;
}

export function BatchSelect({ batches, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useFarm();
  const options = batches.map(({ id, code, state }) => ({
    value: id,
    label: `${units[state.unit_id]?.name} · ${code}`,
  }));
  return (
    <Field label={t('common.batch')}>
      <Select label={t('common.batch')} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
