/** The browser entry: App with fake device modules, and the real server behind /api. */
import {createRoot} from 'react-dom/client';
import App from '../../App';
import {automation} from './automation';
import {fakeDevice} from './device/fakeDevice';
import Workbench from './panel/Workbench';

const MAX_PHONE_WIDTH = 600;

Object.assign(window, {automation});

// A wide window shows this same page in a phone-sized iframe, beside the control panel.
createRoot(document.getElementById('root') as HTMLElement).render(
  window.innerWidth > MAX_PHONE_WIDTH ? (
    <Workbench />
  ) : (
    <App device={fakeDevice} apiUrl={`${window.location.origin}/api`} />
  ),
);
