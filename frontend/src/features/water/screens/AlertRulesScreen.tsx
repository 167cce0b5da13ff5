import { WATER_PARAMS } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRows, Card, Empty, QueryView, Screen, Text, type Action } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useFarm } from '@/store/hooks';
import { useRuleText } from '../hooks/useRuleText';
import { MEASURES } from '../measures';
import { useAlertRulesQuery } from '../store/waterApi';

export function AlertRulesScreen({ navigation }: ScreenProps<'AlertRules'>): ReactElement {
  const { t } = useTranslation();
  const ruleText = useRuleText();
  const query = useAlertRulesQuery(useFarm().farm.id);
  const add = { label: t('water.addRule'), onPress: () => navigation.navigate('AlertRuleForm') };
  const rows = WATER_PARAMS.flatMap((param) => query.currentData?.filter((rule) => rule.param === param) ?? []).map(
    (rule): Action => ({
      icon: rule.active ? MEASURES[rule.param].icon : 'pause-outline',
      tone: rule.active ? 'green' : 'neutral',
      label: t(`water.param.${rule.param}`),
      detail: rule.active ? ruleText(rule) : `${t('water.paused')} · ${ruleText(rule)}`,
      onPress: () => navigation.navigate('AlertRuleForm', { ruleId: rule.id }),
    }),
  );
  return (
    <Screen add={rows.length ? add : undefined}>
      <QueryView query={query}>
        {() =>
          rows.length ? (
            <>
              <Text variant="small" tone="muted">
                {t('water.rulesApply')}
              </Text>
              <Card flush>
                <ActionRows actions={rows} />
              </Card>
            </>
          ) : (
            <Empty icon="notifications-outline" title={t('water.noRules')} hint={t('water.noRulesHint')} action={add} />
          )
        }
      </QueryView>
    </Screen>
  );
}
