import { tableFor } from '@aquafarm/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useCan } from '@/store/hooks';
import { useFeedTables } from '../hooks/useFeed';

/** Leads to the table that lacks a row, or names who can add one. */
export function NoBand({ species }: { species: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [table, canEdit] = [tableFor(useFeedTables(), species), useCan('administer')];
  if (!canEdit) return <Notice tone="warning" text={`${t('feed.noBand')} ${t('feed.tables.noneAsk')}`} />;
  const label = table ? t('feed.tables.edit', { species }) : t('feed.tables.add');
  const onPress = (): void => navigation.navigate('FeedTableForm', { tableId: table?.id });
  return <Notice tone="warning" text={t('feed.noBand')} action={{ label, onPress }} />;
}
