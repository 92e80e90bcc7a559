import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, type PropsWithChildren } from 'react';

import type { ApiRequest } from '@/api/client';
import type { Adapters } from '@/services/adapters';
import type { Services } from '@/services/createServices';

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesProvider.');
  return services;
}

export function useAdapters(): Adapters {
  return useServices().adapters;
}

export function useApi(): ApiRequest {
  return useServices().api;
}
