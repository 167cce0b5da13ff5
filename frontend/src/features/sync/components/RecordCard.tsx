import { recordId, recordsBuiltOn, type Standing } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, ListCard, Notice, Text, useConfirm, type IconName, type Tone } from '@/components';
import { useAttempt } from '@/hooks/useAttempt';
import { useRefusalText } from '@/hooks/useRefusalText';
import { formOfRecord } from '@/navigation/forms';
import { ABILITY_FOR } from '@/navigation/routes';
import { useCan } from '@/store/hooks';
import { useRecordSummary } from '../hooks/useRecordSummary';
import { useDevice } from './DeviceProvider';

const LOOKS: Record<Standing['status'], { tone: Tone; icon: IconName }> = {
  red: { tone: 'error', icon: 'alert-circle' },
  waiting: { tone: 'neutral', icon: 'pause-circle-outline' },
  pending: { tone: 'warning', icon: 'time-outline' },
};

/** One unsent record: what it is, why it is still here, and what can be done with it. */
export function RecordCard({ record, status, waitsFor }: Standing): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [device, confirm, attempt] = [useDevice(), useConfirm(), useAttempt()];
  const [summarize, refusalText] = [useRecordSummary(), useRefusalText()];
  const { icon, title, subtitle, facts, remark } = summarize(record);
  const [id, form, { tone }] = [recordId(record), formOfRecord(record), LOOKS[status]];
  const canEdit = useCan(ABILITY_FOR[form ?? 'Outbox']) && status !== 'waiting' && !record.sent;
  const named = [facts || title, subtitle].filter(Boolean).join(' · ');
  const blocker = waitsFor && summarize(waitsFor);
  const explanation = [
    blocker && t('sync.waitsFor', { title: blocker.title, place: blocker.subtitle }),
    record.sent && t('sync.unanswered'),
    status === 'pending' && !device.isCounted(id) && t('sync.uncounted'),
  ]
    .filter(Boolean)
    .join(' ');

  const discard = async (): Promise<void> => {
    const built = recordsBuiltOn(device.state.records, id).map(recordId);
    const body = [
      named,
      t(record.sent ? 'sync.discard.maybeStored' : 'sync.discard.lost'),
      built.length > 0 && t('sync.discard.withOthers', { count: built.length }),
    ];
    const question = { title: t('sync.discard.title'), body: body.filter(Boolean).join('\n\n'), danger: true };
    if (!(await confirm({ ...question, yes: t('sync.action.discard') }))) return;
    await attempt(() => device.discard([id, ...built]));
  };
  const button = (action: 'fix' | 'edit' | 'resend' | 'discard', onPress: () => void): ReactElement => {
    const label = t(`sync.action.${action}`);
    return (
      <Button
        kind="plain"
        size="small"
        className="min-w-14"
        label={label}
        spoken={`${label}: ${named}`}
        onPress={onPress}
      />
    );
  };

  return (
    <ListCard
      title={title}
      subtitle={subtitle}
      icon={icon}
      tone={tone}
      edge={tone}
      footer={
        <>
          {form &&
            canEdit &&
            button(status === 'red' ? 'fix' : 'edit', () => navigation.navigate(form, { recordId: id }))}
          {status === 'red' && button('resend', () => void attempt(() => device.resend([id])))}
          {button('discard', () => void discard())}
        </>
      }
    >
      <View>
        <Text variant="strong">{facts}</Text>
        {remark ? (
          <Text variant="small" tone="muted">
            {remark}
          </Text>
        ) : null}
      </View>
      {status === 'red' && record.refusal ? (
        <Notice tone="error" title={t('sync.status.red')} text={refusalText(record.refusal)} />
      ) : (
        <Badge {...LOOKS[status]} label={t(`sync.status.${status}`)} />
      )}
      {explanation ? (
        <Text variant="small" tone="muted">
          {explanation}
        </Text>
      ) : null}
    </ListCard>
  );
}
