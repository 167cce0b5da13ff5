import type { Membership, MembershipChange } from '@aquafarm/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Sheet, Text } from '@/components';
import { TickCard } from '@/components/forms';
import { useProfileOptions } from './profiles';

interface Props {
  member: Membership;
  isOwn: boolean;
  onChange(change: MembershipChange): void;
  onClose(): void;
}

export function MemberSheet({ member, isOwn, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const options = useProfileOptions();
  const [profile, setProfile] = useState(member.profile);
  const [unconfirmed, setUnconfirmed] = useState<MembershipChange | null>(null);
  const saveProfile = (): void => {
    if (profile === member.profile) onClose();
    else if (isOwn) setUnconfirmed({ profile });
    else onChange({ profile });
  };

  // It asks in the same sheet, because iOS may drop a dialog that opens while another closes.
  if (unconfirmed) {
    return (
      <Sheet title={t(isOwn ? 'users.ownTitle' : 'users.deactivateTitle')} onClose={onClose}>
        <Text>{isOwn ? t('users.ownBody') : t('users.deactivateBody', { email: member.email })}</Text>
        {/* Cancel takes the place of the button just tapped, so that a double tap confirms nothing. */}
        <View className={`gap-3 ${unconfirmed.profile ? 'flex-col-reverse' : ''}`}>
          <Button
            kind="danger"
            label={t(unconfirmed.profile ? 'users.stepDown' : 'users.deactivate')}
            onPress={() => onChange(unconfirmed)}
          />
          <Button kind="outline" label={t('common.cancel')} onPress={() => setUnconfirmed(null)} />
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet title={member.email} onClose={onClose}>
      <View role="radiogroup" aria-label={t('users.profile')} className="gap-2">
        {options.map(({ value, ...card }) => (
          <TickCard key={value} role="radio" {...card} checked={value === profile} onPress={() => setProfile(value)} />
        ))}
      </View>
      {member.active ? (
        <>
          <Button label={t('common.save')} onPress={saveProfile} />
          <Button
            kind="dangerOutline"
            label={t('users.deactivate')}
            onPress={() => setUnconfirmed({ active: false })}
          />
        </>
      ) : (
        <Button label={t('users.reactivate')} onPress={() => onChange({ profile, active: true })} />
      )}
    </Sheet>
  );
}
