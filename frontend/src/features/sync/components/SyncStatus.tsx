import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge, Card, Icon, IconTile, Text, type IconName, type Tone } from '@/components';
import { useAppSelector } from '@/store/hooks';
import { useSyncedText } from '../hooks/useSyncedText';
import { selectStandings } from '../store/standings';

const LOOKS = {
  sent: { icon: 'cloud-done-outline', tone: 'green' },
  sending: { icon: 'cloud-upload-outline', tone: 'warning' },
  noSignal: { icon: 'cloud-offline-outline', tone: 'neutral' },
  failing: { icon: 'cloud-offline-outline', tone: 'warning' },
  refused: { icon: 'alert-circle-outline', tone: 'error' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

function situationOf(failure: string | undefined, red: number, pending: number): keyof typeof LOOKS {
  if (failure) return failure === 'unreachable' ? 'noSignal' : 'failing';
  if (red) return 'refused';
  return pending ? 'sending' : 'sent';
}

/** When the farm last synced, and what has not reached the server. It leads to the list. */
export function SyncStatus(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const synced = useSyncedText();
  const failure = useAppSelector((state) => state.device.failure?.code);
  const standings = useAppSelector(selectStandings);
  const [red, pending] = [standings.red.length, standings.pending.length + standings.waiting.length];
  const situation = situationOf(failure, red, pending);
  const title = t(`sync.situation.${situation}`);
  const redText = red > 0 && t('sync.count.red', { count: red });
  const pendingText = pending > 0 && t('sync.count.pending', { count: pending });
  return (
    <Card flush edge={red ? 'error' : pending ? 'warning' : undefined}>
      <Pressable
        role="button"
        aria-label={[title, synced, redText, pendingText].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Outbox')}
        className="flex-row items-center gap-3 px-4 py-3 active:bg-tint"
      >
        <IconTile name={LOOKS[situation].icon} tone={LOOKS[situation].tone} round />
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          <Text variant="small" tone="muted">
            {synced}
          </Text>
          {(redText || pendingText) && (
            <View className="flex-row flex-wrap gap-2 pt-2">
              {redText && <Badge tone="error" icon="alert-circle" label={redText} />}
              {pendingText && <Badge tone="warning" icon="time-outline" label={pendingText} />}
            </View>
          )}
        </View>
        <Icon name="chevron-forward" color="muted" />
      </Pressable>
    </Card>
  );
}
