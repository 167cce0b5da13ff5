import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '@/constants/theme';
import { useRefusalText } from '@/hooks/useRefusalText';
import { toFailure } from '@/services/http';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { WayOut } from './Notice';
import { Text } from './Text';

interface EmptyProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: WayOut;
}

export function Empty({ icon, title, hint, action }: EmptyProps): ReactElement {
  return (
    <View className="items-center gap-3 px-6 py-12">
      <Icon name={icon} size={64} color="muted" />
      <Text variant="section" className="text-center">
        {title}
      </Text>
      {hint ? (
        <Text tone="muted" className="text-center">
          {hint}
        </Text>
      ) : null}
      {action && <Button {...action} className="mt-2" />}
    </View>
  );
}

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.green} className="py-12" />;
}

export function LoadError({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const refusalText = useRefusalText();
  const failure = toFailure(error);
  return (
    <Empty
      icon={failure.code === 'unreachable' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t('common.loadFailed')}
      hint={refusalText(failure)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

interface QueryViewProps<Data> {
  query: { currentData?: Data; error?: unknown; isFetching: boolean; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** An RTK query's answer, or its spinner, or its error. An answer stays on show while it is read again. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.currentData !== undefined) return children(query.currentData);
  return query.error && !query.isFetching ? <LoadError error={query.error} onRetry={query.refetch} /> : <Loading />;
}
