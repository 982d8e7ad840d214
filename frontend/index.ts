import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createPhoneDevice } from './src/services/device/phone/phoneDevice';

// A build setting: babel.config.js checks it and writes it into the bundle.
declare const process: { env: { DAGSRO_SERVER_URL: string } };

const device = createPhoneDevice(process.env.DAGSRO_SERVER_URL);

registerRootComponent(() => createElement(App, { device }));
