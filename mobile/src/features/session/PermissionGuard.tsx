import type { ReactNode } from 'react';

import { ForbiddenScreen } from '../../ui';
import { usePermission, type Permission } from './useSession';

interface PermissionGuardProps {
  permission: Permission;
  /** The header title of the screen that explains the refusal. */
  title: string;
  children: ReactNode;
}

/** Replaces a screen that a link opened for a member who lacks `permission`. */
export function PermissionGuard({ permission, title, children }: PermissionGuardProps): ReactNode {
  return usePermission(permission) ? children : <ForbiddenScreen title={title} />;
}
