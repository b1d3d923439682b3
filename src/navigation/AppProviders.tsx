import { useState, type PropsWithChildren } from 'react';
import { DoubleTapGuard } from '../components/DoubleTapGuard';
import { ControllersContext } from '../contexts/ControllersContext';
import { DisplayProvider } from '../contexts/DisplayContext';
import { FormatterContext } from '../contexts/FormatterContext';
import { HighlightProvider } from '../contexts/HighlightContext';
import { ServicesContext } from '../contexts/ServicesContext';
import { ToastProvider } from '../contexts/ToastContext';
import { TodayProvider } from '../contexts/TodayContext';
import { createControllers } from '../controllers/controllers';
import { useSetting } from '../hooks/useRecords';
import type { Services } from '../services/services';
import { Formatter } from '../text/formatter';

function FormatterProvider({ children }: PropsWithChildren) {
  const units = useSetting('units');
  const preciseWeights = useSetting('preciseWeights');
  const formatter = new Formatter({ units, preciseWeights });
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [controllers] = useState(() => createControllers(services));
  return (
    <ServicesContext value={services}>
      <ControllersContext value={controllers}>
        <DisplayProvider>
          <TodayProvider>
            <FormatterProvider>
              <ToastProvider>
                <HighlightProvider>
                  <DoubleTapGuard>{children}</DoubleTapGuard>
                </HighlightProvider>
              </ToastProvider>
            </FormatterProvider>
          </TodayProvider>
        </DisplayProvider>
      </ControllersContext>
    </ServicesContext>
  );
}
