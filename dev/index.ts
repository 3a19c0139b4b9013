import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import './browser/preview.css';
import { DevApp } from './app/DevApp';
import { devControls } from './app/devControls';

// The screenshots and the browser tests drive the app through this global.
void devControls.launch().then(() => Object.assign(globalThis, { devControls }));

registerRootComponent(DevApp);
