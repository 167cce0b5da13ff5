import { farmDay, shiftDay, type Day } from '@aquafarm/domain';
import { formatDate } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Calendar, { type DateType } from 'react-native-ui-datepicker';
import { colors, fonts } from '@/constants/theme';
import { useFormat, useZone } from '@/hooks/useFormat';
import { now } from '@/services/clock';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Opener } from './Opener';

const LABEL = { fontFamily: fonts.regular, fontSize: 16, color: colors.ink };
const CHOSEN = { backgroundColor: colors.deep, borderRadius: 8 };
const CHOSEN_LABEL = { color: colors.white, fontFamily: fonts.semibold };
const STYLES = {
  day_label: LABEL,
  month_label: LABEL,
  year_label: LABEL,
  weekday_label: { ...LABEL, fontSize: 12, color: colors.muted },
  month_selector_label: { ...LABEL, fontFamily: fonts.semibold },
  year_selector_label: { ...LABEL, fontFamily: fonts.semibold },
  button_prev: { padding: 8 },
  button_next: { padding: 8 },
  today: { borderWidth: 1, borderColor: colors.green, borderRadius: 8 },
  selected: CHOSEN,
  selected_month: CHOSEN,
  selected_year: CHOSEN,
  selected_label: CHOSEN_LABEL,
  selected_month_label: CHOSEN_LABEL,
  selected_year_label: CHOSEN_LABEL,
  disabled_label: { opacity: 0.35 },
};
const ARROWS = {
  IconPrev: <Icon name="chevron-back" size={24} />,
  IconNext: <Icon name="chevron-forward" size={24} />,
};

export interface DayPickerProps {
  label: string;
  value: Day | null | undefined;
  onChange(day: Day | null): void;
  /** Days after today can be chosen. Where they `mostly` are, Today and Yesterday have no buttons. */
  future?: boolean | 'mostly';
  clearable?: boolean;
  error?: string;
}

/** A bare choice of a farm day, also for use outside a form. */
export function DayPicker({ label, value, onChange, future, clearable, error }: DayPickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const today = farmDay(now(), useZone());
  const [isOpen, setOpen] = useState(false);
  const choose = (day: Day | null): void => {
    setOpen(false);
    onChange(day);
  };
  // The calendar works in the device's zone, so a day goes in and comes out as that zone's midnight.
  const chooseDate = ({ date }: { date: DateType }): void => choose(formatDate(date as Date, 'yyyy-MM-dd'));
  return (
    <>
      <Opener
        label={label}
        text={value && format.day(value)}
        icon="calendar-outline"
        error={error}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <View className="flex-row flex-wrap gap-2">
            {future !== 'mostly' &&
              (['today', 'yesterday'] as const).map((name, ago) => (
                <Button
                  key={name}
                  kind="outline"
                  size="small"
                  label={t(`common.${name}`)}
                  onPress={() => choose(shiftDay(today, -ago))}
                />
              ))}
            {clearable && <Button kind="plain" size="small" label={t('common.clear')} onPress={() => choose(null)} />}
          </View>
          <Calendar
            mode="single"
            locale={i18n.language}
            firstDayOfWeek={1}
            showOutsideDays={false}
            date={parseISO(value ?? today)}
            maxDate={future ? undefined : parseISO(today)}
            onChange={chooseDate}
            styles={STYLES}
            components={ARROWS}
          />
        </Sheet>
      )}
    </>
  );
}
