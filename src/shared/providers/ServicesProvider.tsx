import React, {createContext} from 'react';
import type {ReactNode} from 'react';
import type {DeviceServices} from '../../services/deviceServices';
import {useRequiredContext} from '../hooks/useRequiredContext';

const ServicesContext = createContext<DeviceServices | null>(null);

interface ServicesProviderProps {
  services: DeviceServices;
  children: ReactNode;
}

export function ServicesProvider({
  services,
  children,
}: ServicesProviderProps): React.JSX.Element {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): DeviceServices {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
