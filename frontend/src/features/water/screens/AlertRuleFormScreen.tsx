import { WATER_PARAMS, alertRuleSchema, notFound, type AlertRule, type AlertRuleInput } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, LoadError, QueryView, Text, useConfirm } from '@/components';
import {
  CheckField,
  FormScreen,
  Pair,
  ResultCard,
  SelectField,
  useSchemaForm,
  useValidValues,
} from '@/components/forms';
import { useDevice } from '@/features/sync/components/DeviceProvider';
import { useAttempt } from '@/hooks/useAttempt';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/services/toast';
import { useFarm } from '@/store/hooks';
import { MeasureField } from '../components/MeasureField';
import { useRuleText } from '../hooks/useRuleText';
import { useAlertRulesQuery, useDeleteAlertRuleMutation, useSaveAlertRuleMutation } from '../store/waterApi';

const NEW_RULE = { param: 'do_mgl', min: null, max: null, active: true } as const;

function RuleForm({ rule }: { rule?: AlertRule }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { farm } = useFarm();
  const device = useDevice();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const ruleText = useRuleText();
  const [saveRule] = useSaveAlertRuleMutation();
  const [deleteRule] = useDeleteAlertRuleMutation();
  const form = useSchemaForm(alertRuleSchema, rule ?? NEW_RULE);
  const param = useWatch({ control: form.control, name: 'param' }) ?? NEW_RULE.param;
  const valid = useValidValues(form, alertRuleSchema);

  const save = async (values: AlertRuleInput): Promise<void> => {
    await saveRule({ ...values, id: rule?.id, farm_id: farm.id }).unwrap();
    await device.sync();
    showToast(t('common.saved'));
  };

  const remove = async (id: string): Promise<void> => {
    const question = { title: t('water.deleteRuleTitle'), body: t('water.deleteRuleBody'), yes: t('common.delete') };
    if (!(await confirm({ ...question, danger: true })) || !(await attempt(() => deleteRule(id).unwrap()))) return;
    form.reset();
    await device.sync();
    navigation.goBack();
  };

  return (
    <FormScreen form={form} save={save} result={valid?.active && <ResultCard text={ruleText(valid)} />}>
      <SelectField
        name="param"
        label={t('water.parameter')}
        options={WATER_PARAMS.map((value) => ({ value, label: t(`water.param.${value}`) }))}
      />
      <Pair>
        <MeasureField param={param} name="min" label={t('water.min')} />
        <MeasureField param={param} name="max" label={t('water.max')} />
      </Pair>
      <Text variant="caption" tone="muted" className="-mt-2">
        {t('water.limitsHint')}
      </Text>
      {rule && (
        <>
          <CheckField name="active" label={t('water.active')} hint={t('water.activeHint')} />
          <Button
            kind="dangerOutline"
            icon="trash-outline"
            label={t('water.deleteRule')}
            onPress={() => remove(rule.id)}
          />
        </>
      )}
    </FormScreen>
  );
}

/** Keeps the rule as it was found, so that the form stays up while its deletion reaches the list. */
function FoundRuleForm({ found, onRetry }: { found?: AlertRule; onRetry(): void }): ReactElement {
  const [first] = useState(found);
  const rule = first ?? found;
  return rule ? <RuleForm rule={rule} /> : <LoadError error={notFound('alert rule')} onRetry={onRetry} />;
}

export function AlertRuleFormScreen({ route }: ScreenProps<'AlertRuleForm'>): ReactElement {
  const ruleId = route.params?.ruleId;
  const query = useAlertRulesQuery(useFarm().farm.id, { skip: !ruleId });
  if (!ruleId) return <RuleForm />;
  return (
    <QueryView query={query}>
      {(rules) => <FoundRuleForm found={rules.find(({ id }) => id === ruleId)} onRetry={query.refetch} />}
    </QueryView>
  );
}
