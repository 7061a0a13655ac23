import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/app/App';
import { nativeAdapters } from './src/platform/native';

preventAutoHideAsync().catch(nativeAdapters.reportError);
registerRootComponent(() => createElement(App, { adapters: nativeAdapters, onReady: hide }));
