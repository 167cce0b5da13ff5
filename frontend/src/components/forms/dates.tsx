import {
  farmDay,
  farmInstant,
  farmTime,
  readTypedTime,
  startOfFarmDay,
  type Day,
  type Instant,
} from '@aquafarm/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useZone } from '@/hooks/useFormat';
import { DayPicker, type DayPickerProps } from './DayPicker';
import { Field, useField, type FieldProps } from './Field';
import { Input } from './Input';

/** Its value is a farm day. */
export function DayField({ name, future, ...frame }: FieldProps & Pick<DayPickerProps, 'future'>): ReactElement {
  const [{ value, onChange }, error] = useField(name);
  return (
    <Field {...frame} error={error}>
      <DayPicker
        label={frame.label}
        value={value}
        onChange={onChange}
        future={future}
        clearable={frame.optional}
        error={error}
      />
    </Field>
  );
}

/** No schema takes it for an instant. */
const UNREADABLE = '?';

/** Its value is the instant at which a farm day starts. Back on the day it opened with, it has that instant again. */
export function DayStartField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const tz = useZone();
  const [{ value, onChange }, error] = useField(name);
  const [first] = useState<Instant>(value);
  const choose = (day: Day | null): void =>
    onChange(!day || day === farmDay(first, tz) ? first : startOfFarmDay(day, tz));
  return (
    <Field label={t('common.date')} error={error}>
      <DayPicker label={t('common.date')} value={farmDay(value, tz)} onChange={choose} error={error} />
    </Field>
  );
}

interface MomentFieldProps {
  name: string;
  onDayChange?(day: Day, before: Day): void;
}

/** A date and a time on the farm's clock. Its value is an instant, and the form must give it one to start with. */
export function MomentField({ name, onDayChange }: MomentFieldProps): ReactElement {
  const { t } = useTranslation();
  const tz = useZone();
  const [{ value, onChange, ref }, error] = useField(name);
  const [first] = useState<Instant>(value);
  const [typed, setTyped] = useState<{ day: Day; time: string; value: string } | null>(null);
  const { day, time } = typed && typed.value === value ? typed : { day: farmDay(value, tz), time: farmTime(value, tz) };

  const set = (newDay: Day, newTime: string): void => {
    const clock = readTypedTime(newTime);
    // The seconds that the field does not show decide the order of events, so they are kept.
    const isAsItWas = newDay === farmDay(first, tz) && clock === farmTime(first, tz);
    const instant = isAsItWas ? first : clock ? farmInstant(newDay, clock, tz) : UNREADABLE;
    setTyped({ day: newDay, time: newTime, value: instant });
    onChange(instant);
    if (newDay !== day) onDayChange?.(newDay, day);
  };

  return (
    <View className="flex-row gap-3">
      <View className="flex-[2]">
        <Field label={t('common.date')}>
          <DayPicker label={t('common.date')} value={day} onChange={(chosen) => set(chosen ?? day, time)} />
        </Field>
      </View>
      <View className="flex-1">
        <Field label={t('common.time')} error={error}>
          <Input
            ref={ref}
            label={t('common.time')}
            error={error}
            value={time}
            selectTextOnFocus
            keyboardType="numbers-and-punctuation"
            onChangeText={(text) => set(day, text)}
            onBlur={() => typed && setTyped({ ...typed, time: readTypedTime(typed.time) ?? typed.time })}
          />
        </Field>
      </View>
    </View>
  );
}
