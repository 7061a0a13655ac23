import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/shell/App';
import { reportFix } from './src/features/tracking/reporting/reporter';
import { nativeAdapters } from './src/platform/native';
import { initCrashReporting } from './src/platform/native/crashReporting';

initCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);
nativeAdapters.location.setFixHandler((fix) => reportFix(nativeAdapters, fix));
preventAutoHideAsync().catch(nativeAdapters.reportError);
registerRootComponent(() => createElement(App, { adapters: nativeAdapters, onReady: hide }));
