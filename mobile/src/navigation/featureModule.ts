import type { ComponentType } from 'react';

import type { RootStackParamList, ScreenProps, TabParamList, TabScreenProps } from './routes';

export type StackScreens = {
  [Name in keyof RootStackParamList]?: ComponentType<ScreenProps<Name>>;
};

export type TabScreens = { [Name in keyof TabParamList]?: ComponentType<TabScreenProps<Name>> };

/** What a feature adds to the app. `src/shell/features.ts` lists every module. */
export interface FeatureModule {
  tabs?: TabScreens;
  /** Screens that need an active organization. */
  screens?: StackScreens;
  /** Screens that need only a signed-in user. */
  accountScreens?: StackScreens;
  /** A round button in the tab header. */
  HeaderButton?: ComponentType;
  /** Stays mounted while an organization is active, for sockets, syncing and shared sheets. */
  Service?: ComponentType;
}
