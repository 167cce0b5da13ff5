import { StackActions, useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useRest } from '@/navigation/RestWhenHidden';
import { useConfirm } from '../Confirm';
import type { Save } from './useSubmit';

interface Leaving {
  isDirty: boolean;
  staysOpen?: boolean;
}

/** Makes a save close its screen. Any other way out asks before typed text is lost. */
export function useLeaving<Values>(save: Save<Values>, { isDirty, staysOpen }: Leaving): Save<Values> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const confirm = useConfirm();
  const rest = useRest();
  const isSaved = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const question = { title: t('common.discardTitle'), body: t('common.discardBody'), yes: t('common.discard') };
    if (isSaved.current || (await confirm({ ...question, danger: true }))) navigation.dispatch(data.action);
  });

  return async (values) => {
    // Else the form would see its own entry arrive, and work its result out on top of it.
    const wake = rest();
    try {
      isSaved.current = (await save(values)) !== false;
    } finally {
      if (!isSaved.current || staysOpen) wake();
      // By its key, since the user may have moved on during the save.
      else navigation.dispatch({ ...StackActions.pop(), source: key, target: navigation.getState()?.key });
    }
    return isSaved.current;
  };
}
