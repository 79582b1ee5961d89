import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';

import { AppWithTestLogins } from '../logins/AppWithTestLogins';
import { ControlPanel } from './ControlPanel';
import { fakes, services } from './previewServices';
import './preview.css';

// The Playwright tests drive the fakes through window.preview.
Object.assign(window, { preview: { fakes, services } });

registerRootComponent(() => <AppWithTestLogins services={services} />);

// <body> is the phone's screen, so the panel is its sibling.
createRoot(document.documentElement.appendChild(document.createElement('aside'))).render(
  <ControlPanel />,
);
