import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Opener } from './Opener';
import type { SelectProps } from './Select';

/** The picker of iOS is a tall wheel, so it opens in a sheet. */
export function Select({ label, options, value, onChange, error }: SelectProps): ReactElement {
  const { t } = useTranslation();
  const chosen = options.find((option) => option.value === value);
  const [onWheel, setOnWheel] = useState<string>();
  return (
    <>
      <Opener
        label={label}
        text={chosen?.label}
        icon="chevron-down"
        error={error}
        onPress={() => setOnWheel((chosen ?? options[0])?.value)}
      />
      {onWheel !== undefined && (
        <Sheet title={label} onClose={() => setOnWheel(undefined)}>
          <Picker aria-label={label} selectedValue={onWheel} onValueChange={setOnWheel}>
            {options.map((option) => (
              <Picker.Item key={option.value} {...option} />
            ))}
          </Picker>
          <Button
            label={t('common.done')}
            onPress={() => {
              onChange(onWheel);
              setOnWheel(undefined);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
