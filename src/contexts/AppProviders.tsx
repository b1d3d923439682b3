import { useState, type PropsWithChildren } from 'react';
import { createControllers } from '../services/controllers';
import type { Services } from '../services/services';
import { ControllersContext } from './ControllersContext';
import { DisplayProvider } from './DisplayContext';
import { FormatterProvider } from './FormatterContext';
import { ServicesContext } from './ServicesContext';
import { ToastProvider } from './ToastContext';
import { TodayProvider } from './TodayContext';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [controllers] = useState(() => createControllers(services));
  return (
    <ServicesContext value={services}>
      <ControllersContext value={controllers}>
        <DisplayProvider>
          <TodayProvider>
            <FormatterProvider>
              <ToastProvider>{children}</ToastProvider>
            </FormatterProvider>
          </TodayProvider>
        </DisplayProvider>
      </ControllersContext>
    </ServicesContext>
  );
}
