import type { FeatureModule } from '../../navigation/featureModule';
import { InviteMemberScreen } from './InviteMemberScreen';
import { MembersScreen } from './MembersScreen';

export const membersFeature: FeatureModule = {
  screens: { Members: MembersScreen, InviteMember: InviteMemberScreen },
};
