import { ignoreError } from '../domain/errors';
import { useServices } from './useServices';

/** After a failure the explanation stays on screen, and it names where to go. */
export function useOpenSystemSettings(): () => void {
  const { permissions } = useServices();
  return () => void permissions.openSystemSettings().catch(ignoreError);
}
