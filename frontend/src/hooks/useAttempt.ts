import { toFailure } from '@/services/http';
import { showToast } from '@/services/toast';
import { useRefusalText } from './useRefusalText';

/** Runs an action that has no form to show its refusal in. It resolves to whether the action went through. */
export function useAttempt(): (action: () => Promise<unknown>) => Promise<boolean> {
  const refusalText = useRefusalText();
  return (action) =>
    action().then(
      () => true,
      (error: unknown) => {
        showToast(refusalText(toFailure(error)), 'error');
        return false;
      },
    );
}
