import type { Batch, TraceCode } from '@aquafarm/domain';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { Button, Card, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useHandOver } from '@/hooks/useHandOver';
import { fileName, outlet } from '@/services/share';
import { printedLabel } from '../printedLabel';

/** With the blank border, four modules wide, that scanners need. */
const QR_SIZE = { size: 280, quietZone: 34 };

interface Props {
  batch: Batch;
  code: TraceCode;
  onRevoke(): void;
}

export function CodeCard({ batch, code: { url, token, created_at }, onRevoke }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const handOver = useHandOver();
  const drawing = useRef<Svg>(null);
  const name = fileName('qr', batch.code, token.slice(0, 4));
  const toPng = (): Promise<string> => new Promise((resolve) => drawing.current?.toDataURL(resolve));

  const share = async (): Promise<void> => outlet.shareFile(name, 'png', await toPng());
  const print = async (): Promise<void> => {
    const words = {
      title: batch.state.species,
      subtitle: t('trace.batch', { code: batch.code }),
      invitation: t('trace.scan'),
    };
    await outlet.print(printedLabel({ ...words, name, url, png: await toPng() }));
  };

  const half = 'min-w-32 grow basis-2/5';
  return (
    <Card title={t('trace.madeOn', { moment: format.moment(created_at) })}>
      <View accessible role="img" aria-label={t('trace.picture', { code: batch.code })} className="self-center">
        <QRCode value={url} {...QR_SIZE} getRef={(svg) => void (drawing.current = svg)} />
      </View>
      <Text selectable variant="caption" tone="muted" className="text-center">
        {url}
      </Text>
      <View className="flex-row flex-wrap gap-3">
        <Button icon="share-outline" label={t('trace.share')} onPress={() => handOver(share)} className={half} />
        <Button icon="print-outline" label={t('trace.print')} onPress={() => handOver(print)} className={half} />
        <Button
          kind="outline"
          label={t('trace.open')}
          onPress={() => handOver(() => Linking.openURL(url))}
          className={half}
        />
        <Button kind="dangerOutline" label={t('trace.revoke')} onPress={onRevoke} className={half} />
      </View>
    </Card>
  );
}
