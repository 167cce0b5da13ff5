import { can, isStocked, type Batch, type HealthKind } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Action, IconName } from '@/components';
import { EVENT_ICONS } from '@/constants/icons';
import { ABILITY_FOR, type Navigation, type ScreenName } from '@/navigation/routes';
import { useProfile } from '@/store/hooks';
import { useClosing } from './useClosing';

interface Destination {
  screen: ScreenName;
  icon: IconName;
  kind?: HealthKind;
  /** An emptied batch still takes late entries, so most need only that it is open. */
  needs?: 'open' | 'fish';
}

const DESTINATIONS = {
  deaths: { screen: 'MortalityForm', icon: EVENT_ICONS.mortality, needs: 'open' },
  feed: { screen: 'FeedingForm', icon: EVENT_ICONS.feeding, needs: 'open' },
  sample: { screen: 'SamplingForm', icon: EVENT_ICONS.sampling, needs: 'open' },
  transfer: { screen: 'TransferForm', icon: EVENT_ICONS.transfer, needs: 'open' },
  grade: { screen: 'GradingForm', icon: 'git-branch-outline', needs: 'fish' },
  treat: { screen: 'HealthForm', icon: EVENT_ICONS.treatment, kind: 'treatment', needs: 'open' },
  vaccinate: { screen: 'HealthForm', icon: EVENT_ICONS.vaccine, kind: 'vaccine', needs: 'open' },
  quarantine: { screen: 'HealthForm', icon: EVENT_ICONS.quarantine, kind: 'quarantine', needs: 'open' },
  harvest: { screen: 'HarvestForm', icon: EVENT_ICONS.harvest, needs: 'open' },
  recount: { screen: 'RecountForm', icon: EVENT_ICONS.recount, needs: 'open' },
  codes: { screen: 'TraceCodes', icon: 'qr-code-outline' },
  report: { screen: 'Reports', icon: 'stats-chart-outline' },
  projection: { screen: 'Projection', icon: 'trending-up-outline', needs: 'fish' },
  recall: { screen: 'Recall', icon: 'megaphone-outline' },
} as const satisfies Record<string, Destination>;

type Name = keyof typeof DESTINATIONS | 'close' | 'reopen';

const USUAL: Record<'stocked' | 'ended', Name[]> = {
  stocked: ['deaths', 'feed', 'sample'],
  ended: ['codes', 'report', 'close', 'reopen'],
};

export interface BatchActions {
  all: Action[];
  /** The few that a batch in this state most often needs. */
  usual: Action[];
}

/** What the user's profile may do with a batch as it stands. */
export function useBatchActions(batch: Batch): BatchActions {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const profile = useProfile();
  const { close, reopen } = useClosing(batch);
  const has = { open: !batch.closed, fish: isStocked(batch) };

  const all: (Action & { name: Name })[] = [];
  const offer = (name: Name, icon: IconName, onPress: () => void): void =>
    void all.push({ name, icon, onPress, label: t(`batches.action.${name}`) });

  for (const [name, { screen, icon, kind, needs }] of Object.entries(DESTINATIONS) as [Name, Destination][]) {
    if (!can(profile, ABILITY_FOR[screen]) || (needs && !has[needs])) continue;
    offer(name, icon, () => navigation.navigate(screen as 'HealthForm', { batchId: batch.id, ...(kind && { kind }) }));
  }
  if (can(profile, 'administer')) {
    if (batch.closed) offer('reopen', 'lock-open-outline', reopen);
    else offer('close', 'lock-closed-outline', close);
  }
  const usual = all.filter(({ name }) => USUAL[has.fish ? 'stocked' : 'ended'].includes(name));
  return { all, usual: usual.length ? usual : all };
}
