import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Spinner} from '@/components/ui/Spinner';
import {Notice} from './Notice';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError'> & {refetch(): void};
  children(data: Data): ReactNode;
}

/** Renders the loading and failed states of a database query, and otherwise `children(data)`. */
export function QueryView<Data>({
  query,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <View className="p-4">
      {query.isError ? (
        <Notice
          tone="danger"
          title="This could not be loaded"
          message="Nothing has been lost."
          action={{label: 'Try again', onPress: query.refetch}}
        />
      ) : (
        <Spinner />
      )}
    </View>
  );
}
