import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Package from 'lucide-react-native/icons/package';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import Ship from 'lucide-react-native/icons/ship';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

import { isCarrier, type Membership, type Permission } from '../features/session';
import type { TabScreens } from '../navigation/featureModule';
import type { RootStackParamList, TabParamList } from '../navigation/routes';
import { features } from './features';

export interface Destination<Name> {
  name: Name;
  icon: LucideIcon;
  permission?: Permission;
}

interface TabDestination extends Destination<keyof TabParamList> {
  component: NonNullable<TabScreens[keyof TabParamList]>;
}

const TABS: Destination<keyof TabParamList>[] = [
  { name: 'Home', icon: House },
  { name: 'Market', icon: Store },
  { name: 'CargoTab', icon: Package },
  { name: 'FleetTab', icon: Ship },
  { name: 'Bookings', icon: ClipboardCheck },
  { name: 'Voyages', icon: Route },
];

const DRAWER_DESTINATIONS = [
  { name: 'Fleet', icon: Ship },
  { name: 'Cargo', icon: Package },
  { name: 'Enquiries', icon: MessageSquare },
  { name: 'Wallet', icon: Wallet },
  { name: 'Documents', icon: FileText },
  { name: 'Members', icon: Users, permission: 'administer' },
  { name: 'OrganizationSettings', icon: Building },
  { name: 'Settings', icon: Settings },
] satisfies Destination<keyof RootStackParamList>[];

export type DrawerRouteName = (typeof DRAWER_DESTINATIONS)[number]['name'];

export function getTabs(membership: Membership): TabDestination[] {
  const omittedName = isCarrier(membership.organization) ? 'CargoTab' : 'FleetTab';
  return TABS.flatMap((tab) => {
    const component = features.map(({ tabs }) => tabs?.[tab.name]).find(Boolean);
    return component && tab.name !== omittedName ? [{ ...tab, component }] : [];
  });
}

/** Returns the registered screens that the role may open and that have no tab. */
export function getDrawerDestinations(membership: Membership): Destination<DrawerRouteName>[] {
  const omittedName = isCarrier(membership.organization) ? 'Fleet' : 'Cargo';
  return DRAWER_DESTINATIONS.filter(
    ({ name, permission }: Destination<DrawerRouteName>) =>
      name !== omittedName &&
      (!permission || membership.permissions.includes(permission)) &&
      features.some(({ screens, accountScreens }) => screens?.[name] ?? accountScreens?.[name]),
  );
}
