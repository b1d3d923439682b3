import { useState, type PropsWithChildren } from 'react';
import { RecordStore } from '../services/recordStore';
import type { Services } from '../services/services';
import { DisplayProvider } from './DisplayContext';
import { FormatterProvider } from './FormatterContext';
import { RecordsContext } from './RecordsContext';
import { ServicesContext } from './ServicesContext';
import { ToastProvider } from './ToastContext';
import { TodayProvider } from './TodayContext';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [store] = useState(() => new RecordStore(services.storage, services.createId));
  return (
    <ServicesContext value={services}>
      <RecordsContext value={store}>
        <DisplayProvider>
          <TodayProvider>
            <FormatterProvider>
              <ToastProvider>{children}</ToastProvider>
            </FormatterProvider>
          </TodayProvider>
        </DisplayProvider>
      </RecordsContext>
    </ServicesContext>
  );
}
