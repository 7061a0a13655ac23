import Building2 from 'lucide-react-native/icons/building-2';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Package from 'lucide-react-native/icons/package';
import Route from 'lucide-react-native/icons/route';
import Ship from 'lucide-react-native/icons/ship';

import type { IconComponent } from '../../ui';
import type { DocumentScope } from './queries';

export const ENTITY_ICONS: Record<DocumentScope['entityType'], IconComponent> = {
  booking: ClipboardList,
  cargo_order: Package,
  organization: Building2,
  vessel: Ship,
  voyage: Route,
};
