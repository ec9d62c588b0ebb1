/** The browser entry: App with fake device modules, and the real server behind /api. */
import {createRoot} from 'react-dom/client';
import App from '../../App';
import {automation} from './automation';
import {installFakeAppState} from './device/fakeAppState';
import {fakeDevice} from './device/fakeDevice';
import Workbench from './panel/Workbench';
import {pushGateway} from './pushGateway';

const MAX_PHONE_WIDTH = 600;

Object.assign(window, {automation});
installFakeAppState();

// A wide window shows this same page in a phone-sized iframe, beside the control panel.
createRoot(document.getElementById('root') as HTMLElement).render(
  window.innerWidth > MAX_PHONE_WIDTH ? (
    <Workbench />
  ) : (
    <App
      device={fakeDevice}
      pushGateway={pushGateway}
      apiUrl={`${window.location.origin}/api`}
    />
  ),
);
