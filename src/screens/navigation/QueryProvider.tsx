import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { getRefusal } from '../../api/errors';

function createQueryClient(): QueryClient {
  // By default React Query pauses offline and sends later, unseen. Only the outbox may queue.
  return new QueryClient({
    defaultOptions: {
      mutations: { networkMode: 'always' },
      queries: {
        networkMode: 'always',
        retry: (failureCount, error) => failureCount < 1 && !getRefusal(error),
      },
    },
  });
}

export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
