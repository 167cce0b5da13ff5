import type { Membership, MembershipChange } from '@aquafarm/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Sheet } from '@/components';
import { TickCard } from '@/components/forms';
import { useProfileOptions } from './profiles';

interface Props {
  member: Membership;
  onChange(change: MembershipChange): void;
  onClose(): void;
}

export function MemberSheet({ member, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const options = useProfileOptions();
  const [profile, setProfile] = useState(member.profile);
  return (
    <Sheet title={member.email} onClose={onClose}>
      <View role="radiogroup" aria-label={t('users.profile')} className="gap-2">
        {options.map(({ value, ...card }) => (
          <TickCard key={value} role="radio" {...card} checked={value === profile} onPress={() => setProfile(value)} />
        ))}
      </View>
      {member.active ? (
        <>
          <Button
            label={t('common.save')}
            onPress={() => (profile === member.profile ? onClose() : onChange({ profile }))}
          />
          <Button kind="dangerOutline" label={t('users.deactivate')} onPress={() => onChange({ active: false })} />
        </>
      ) : (
        <Button label={t('users.reactivate')} onPress={() => onChange({ profile, active: true })} />
      )}
    </Sheet>
  );
}
