import { registerRootComponent } from 'expo';
import { App } from '../App';
import { DisplayProvider } from '../src/contexts/DisplayContext';
import { createDevServices } from './createDevServices';
import { PhoneFrame } from './PhoneFrame';
import { MailPreview } from './standIns/mailer';
import { NotificationBanner } from './standIns/reminderScheduler';

const parameters = new URLSearchParams(location.search);

void createDevServices(parameters.has('sample')).then((services) =>
  registerRootComponent(() => (
    <DisplayProvider>
      <PhoneFrame isPanelForced={parameters.has('panel')}>
        <App services={services} />
        <MailPreview />
        <NotificationBanner />
      </PhoneFrame>
    </DisplayProvider>
  )),
);
