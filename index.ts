import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createPhoneServices } from './src/services/createPhoneServices';

// <App> hides the splash screen once the fonts and the database have loaded.
void preventAutoHideAsync();

const services = createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
