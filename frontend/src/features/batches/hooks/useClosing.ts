import type { Batch } from '@aquafarm/domain';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components';
import { useDevice } from '@/features/sync/components/DeviceProvider';
import { useAttempt } from '@/hooks/useAttempt';
import { toFailure } from '@/services/http';
import { showToast } from '@/services/toast';
import { useSetClosedMutation } from '../store/batchApi';

/** Closes a batch, or reopens it. Both need a signal. */
export function useClosing({ id, code }: Batch): { close(): void; reopen(): void } {
  const { t } = useTranslation();
  const device = useDevice();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const [setClosed] = useSetClosedMutation();

  const change = async (closed: boolean, isConfirmed?: boolean): Promise<void> => {
    await setClosed({ id, closed, confirm: isConfirmed }).unwrap();
    await device.sync();
    showToast(t(closed ? 'batches.closing.closed' : 'batches.closing.reopened', { code }));
  };

  const close = async (): Promise<void> => {
    // What is pending goes first, or the closed batch would refuse it. The server then says how many fish are left.
    await device.sync();
    await change(true).catch(async (error: unknown) => {
      const { code: refusal, available = 0 } = toFailure(error);
      if (refusal !== 'needs_confirmation') throw error;
      const title = t('batches.closing.title', { code });
      const body = t('batches.closing.hasFish', { count: available });
      if (await confirm({ title, body, yes: t('batches.closing.yes'), danger: true })) await change(true, true);
    });
  };

  return { close: () => void attempt(close), reopen: () => void attempt(() => change(false)) };
}
