import type {ReactElement} from 'react';
import {NoResults} from '@/shared/ui/feedback/NoResults';
import {QueryView} from '@/shared/ui/feedback/QueryView';
import {RowsSkeleton} from '@/shared/ui/feedback/RowsSkeleton';
import {CardList} from '@/shared/ui/layout/CardList';
import type {CustomerSearch} from '../model/useCustomerSearch';
import {CustomerCard} from './CustomerCard';

export function CustomerResults({query, listKey, clearFilters}: CustomerSearch): ReactElement {
  function loadNextPage(): void {
    if (query.hasNextPage) {
      void query.fetchNextPage({cancelRefetch: false});
    }
  }

  return (
    <QueryView query={query} skeleton={<RowsSkeleton />}>
      {customers =>
        customers.length === 0 ? (
          <NoResults onClear={clearFilters} />
        ) : (
          <CardList
            key={listKey}
            isBelowFilters
            hasFloatingButton
            data={customers}
            renderItem={({item}) => <CustomerCard customer={item} />}
            isFetchingNextPage={query.isFetchingNextPage}
            onEndReached={loadNextPage}
            onRefresh={query.refetch}
          />
        )
      }
    </QueryView>
  );
}
