export { isCarrier, type Membership } from './account';
export { PermissionGuard } from './PermissionGuard';
export { loadSession, type Session } from './storedSession';
export { useAllItems } from './useAllItems';
export { useApi } from './useApi';
export { useApiCache } from './useApiCache';
export { useApiMutation, type ApiMutation } from './useApiMutation';
export {
  getPagedItems,
  useApiQuery,
  usePagedQuery,
  type ApiQuery,
  type PagedQuery,
} from './useApiQuery';
export { useErrorToast } from './useErrorToast';
export {
  useAccount,
  useMembership,
  useOrganization,
  usePermission,
  useSession,
  useSessionActions,
  useUser,
  type Permission,
} from './useSession';
export { useIsForeground, useIsOnline } from './useSessionLifecycle';
export { useVerificationPrompt } from './verificationPrompt';
