import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from '@/components';
import { colors } from '@/constants/theme';
import type { Kinship, Row } from './layout';
import { HOLD_COLOR, KINSHIP_COLORS, KINSHIP_WEIGHTS, Mark } from './RowDrawing';

const KINSHIPS: Kinship[] = ['own', 'kin', 'other'];
const UPRIGHT = { x1: 8, x2: 8, y1: 0, y2: 16 };

function Key({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Svg width={16} height={16}>
        {children}
      </Svg>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  );
}

/** Explains the lines that these rows use. Each mark has its words beside it already. */
export function Legend({ rows }: { rows: Row[] }): ReactElement {
  const { t } = useTranslation();
  const strands = rows.flatMap(({ below }) => below);
  const used = KINSHIPS.filter((kinship) => strands.some((strand) => strand.kinship === kinship));
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-3 gap-y-1">
      {(used.length > 1 ? used : []).map((kinship) => (
        <Key key={kinship} label={t(`lineage.legend.${kinship}`)}>
          <Line {...UPRIGHT} stroke={KINSHIP_COLORS[kinship]} strokeWidth={KINSHIP_WEIGHTS[kinship]} />
        </Key>
      ))}
      {strands.some(({ held }) => held) && (
        <Key label={t('lineage.legend.held')}>
          <Line {...UPRIGHT} stroke={HOLD_COLOR} strokeWidth={12} />
        </Key>
      )}
      {rows.some(({ moment }) => moment.kind === 'harvest') && (
        <Key label={t('common.eventType.harvest')}>
          <Mark kind="harvest" x={8} y={8} color={colors.ink} />
        </Key>
      )}
    </View>
  );
}
