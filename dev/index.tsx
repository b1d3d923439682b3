import { registerRootComponent } from 'expo';
import { App } from '../App';
import { DisplayProvider } from '../src/contexts/DisplayContext';
import { createDevServices } from './createDevServices';
import { PhoneFrame } from './PhoneFrame';
import { StandInColorScheme } from './standIns/appearance';
import { makeCoveredLayersInert } from './standIns/inertLayers';
import { MailPreview } from './standIns/mailer';
import { NotificationBanner } from './standIns/reminderScheduler';

const parameters = new URLSearchParams(location.search);

makeCoveredLayersInert();

void createDevServices(parameters.has('sample')).then((services) =>
  registerRootComponent(() => (
    <DisplayProvider>
      <StandInColorScheme>
        <PhoneFrame isPanelForced={parameters.has('panel')}>
          <App services={services} />
          <MailPreview />
          <NotificationBanner />
        </PhoneFrame>
      </StandInColorScheme>
    </DisplayProvider>
  )),
);
