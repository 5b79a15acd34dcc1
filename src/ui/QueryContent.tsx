import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SkeletonRows } from './SkeletonRows';
import { StateCard } from './StateCard';

export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  /** Returns the empty state when `data` is empty, and false otherwise. */
  renderEmpty?: (data: Data) => ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows error, loading, empty or content, in that order: a failed read never looks empty. */
export function QueryContent<Data>({
  query,
  renderEmpty,
  children,
}: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <StateCard
        illustration="error"
        title={t('common.readError.title')}
        message={t('common.readError.message')}
        action={{ label: t('common.tryAgain'), onPress: () => query.refetch() }}
      />
    );
  }
  if (query.data === undefined) return <SkeletonRows />;
  return renderEmpty?.(query.data) || children(query.data);
}
