import type { Family } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge, Card, Pills, Text } from '@/components';
import { useFormat, useZone } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import type { Navigation } from '@/navigation/routes';
import { LongList } from '../components/LongList';
import { geometryOf, type Geometry } from './geometry';
import { layOut, type Row } from './layout';
import { Legend } from './Legend';
import { batchesIn } from './moments';
import { RowDrawing } from './RowDrawing';
import { useCaptions, type Caption } from './useCaptions';

const ROWS_AT_A_TIME = 100;
/** More lanes than this are too close to follow on a phone, so the picture opens on the batch's own fish. */
const MOST_CLEAR_LANES = 12;
const SCOPES = ['family', 'kin'] as const;
type Scope = (typeof SCOPES)[number];

interface PictureRowProps {
  row: Row;
  geometry: Geometry;
  caption: Caption;
  when: string;
  /** Left out on a row that names only the batch in view. */
  onPress?(): void;
}

function PictureRow({ row, geometry, caption, when, onPress }: PictureRowProps): ReactElement {
  const { codes, text, warning } = caption;
  const label = [codes.join(' → '), when, text, warning?.text].filter(Boolean).join(', ');
  const content = (
    <>
      <View aria-hidden className="absolute inset-y-0 left-0">
        <RowDrawing row={row} geometry={geometry} />
      </View>
      <View className="min-h-[52px] py-2 pl-2 pr-4" style={{ marginLeft: geometry.width }}>
        <View className="flex-row flex-wrap items-baseline gap-x-1">
          {/* Each code is a text of its own, so that a line breaks between them and not at a hyphen. */}
          {codes.map((code, n) => (
            <Text key={n} variant="label" tone={row.kinship === 'own' ? 'green' : 'ink'} className="shrink">
              {n ? `→ ${code}` : code}
            </Text>
          ))}
          <Text variant="caption" tone="muted" className="ml-auto pl-1">
            {when}
          </Text>
        </View>
        <Text variant="caption" tone="muted" className={warning ? 'mb-1' : ''}>
          {text}
        </Text>
        {warning && (
          <Badge label={warning.text} tone={warning.tone} icon={warning.tone === 'error' ? 'warning' : 'hand-left'} />
        )}
      </View>
    </>
  );
  return onPress ? (
    <Pressable role="button" aria-label={label} onPress={onPress} className="active:bg-tint">
      {content}
    </Pressable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {content}
    </View>
  );
}

/** The family of a batch. Time runs down, and each batch is a lane. */
export function FamilyPicture({ family, batchId }: { family: Family; batchId: string }): ReactElement {
  const { t } = useTranslation();
  const [format, tz, now] = [useFormat(), useZone(), useNow()];
  const navigation = useNavigation<Navigation>();
  const captionOf = useCaptions(family);
  const [chosen, setChosen] = useState<Scope>();
  const [width, setWidth] = useState(0);
  const pictures = useMemo(() => {
    const seen = (kinOnly: boolean) => layOut(family, { batchId, kinOnly, now, tz });
    return { family: seen(false), kin: seen(true) };
  }, [family, batchId, now, tz]);
  const isCrowded = pictures.family.lanes > Math.max(MOST_CLEAR_LANES, pictures.kin.lanes);
  const scope = chosen ?? (isCrowded ? 'kin' : 'family');
  const { rows, lanes } = pictures[scope];

  const whenOf = ({ moment }: Row, index: number): string => {
    if (moment.kind === 'today') return t('common.today');
    const earlier = rows[index - 1]?.moment;
    const isSameYear = earlier && format.dayOf(earlier.at, 'yyyy') === format.dayOf(moment.at, 'yyyy');
    return format.dayOf(moment.at, isSameYear ? 'd MMM' : undefined);
  };

  return (
    <Card flush title={t('lineage.family')}>
      <View className="gap-3 px-4 pb-2">
        <Text variant="small" tone="muted">
          {t('lineage.familyHint', { count: family.batches.length })}
        </Text>
        {(scope === 'kin' || pictures.kin.rows.length < pictures.family.rows.length) && (
          <Pills<Scope>
            wrap
            label={t('lineage.scope.label')}
            options={SCOPES.map((value) => ({ value, label: t(`lineage.scope.${value}`) }))}
            value={scope}
            onChange={setChosen}
          />
        )}
        <Legend rows={rows} />
      </View>
      <View className="pb-2" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <LongList items={width ? rows : []} step={ROWS_AT_A_TIME}>
          {(row, index) => {
            const other = batchesIn(row.moment).findLast((id) => id !== batchId);
            return (
              <PictureRow
                key={index}
                row={row}
                geometry={geometryOf(row, lanes, width)}
                caption={captionOf(row.moment)}
                when={whenOf(row, index)}
                onPress={other ? () => navigation.push('BatchDetail', { batchId: other }) : undefined}
              />
            );
          }}
        </LongList>
      </View>
    </Card>
  );
}
