import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Pills, type Option } from '../Pills';
import { RowText } from '../Text';
import { Field, useField, type FieldProps } from './Field';
import { Select } from './Select';

type ChoiceProps<Extra = object> = FieldProps & { options: (Option & Extra)[] };

/** For many options. */
export function SelectField({ name, options, ...frame }: ChoiceProps): ReactElement {
  const [{ value, onChange }, error] = useField(name);
  return (
    <Field {...frame} error={error}>
      <Select label={frame.label} options={options} value={value} onChange={onChange} error={error} />
    </Field>
  );
}

/** For a few short options. */
export function PillField({ name, options, ...frame }: ChoiceProps): ReactElement {
  const [{ value, onChange }, error] = useField(name);
  return (
    <Field {...frame} error={error}>
      <Pills wrap label={frame.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

interface TickCardProps {
  role: 'radio' | 'checkbox';
  label: string;
  detail?: string;
  icon?: IconName;
  checked: boolean;
  onPress(): void;
}

const TICKS = { radio: ['ellipse-outline', 'checkmark-circle'], checkbox: ['square-outline', 'checkbox'] } as const;

/** A card that gains a green border and a tick, also for use outside a form. */
export function TickCard({ role, label, detail, icon, checked, onPress }: TickCardProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-checked={checked}
      onPress={onPress}
      className={`min-h-[50px] flex-row items-center gap-3 rounded-lg border px-3 py-2 active:opacity-70 ${checked ? 'border-green bg-tint' : 'border-line bg-white'}`}
    >
      {icon && <Icon name={icon} />}
      <RowText name={label} detail={detail} />
      <Icon name={TICKS[role][checked ? 1 : 0]} size={24} color={checked ? 'green' : 'muted'} />
    </Pressable>
  );
}

/** For a few options that need a line of explanation. */
export function CardField({
  name,
  options,
  ...frame
}: ChoiceProps<{ detail?: string; icon?: IconName }>): ReactElement {
  const [{ value, onChange }, error] = useField(name);
  return (
    <Field {...frame} error={error}>
      <View role="radiogroup" aria-label={frame.label} className="gap-2">
        {options.map(({ value: option, ...card }) => (
          <TickCard key={option} role="radio" {...card} checked={option === value} onPress={() => onChange(option)} />
        ))}
      </View>
    </Field>
  );
}

export function CheckField({ name, label, hint }: FieldProps): ReactElement {
  const [{ value, onChange }] = useField(name);
  return (
    <TickCard role="checkbox" label={label} detail={hint} checked={Boolean(value)} onPress={() => onChange(!value)} />
  );
}
