import { createContext, useContext, type ReactNode } from 'react';
import type { AppServices } from '../services/interfaces';

interface ServicesProviderProps {
  services: AppServices;
  children: ReactNode;
}

const ServicesContext = createContext<AppServices | null>(null);

export function ServicesProvider({ services, children }: ServicesProviderProps) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside a ServicesProvider');
  }
  return services;
}
