import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PermissionStatus } from '@/services/permission';
import { useServices } from '@/services/services';

/**
 * Requests the camera permission on mount. On each app resume it only reads the permission, because
 * closing Android's prompt is itself a resume.
 */
export function useCameraPermission(): UseQueryResult<PermissionStatus> {
  const { camera } = useServices();
  return useQuery({
    queryKey: ['cameraPermission'],
    queryFn: ({ client, queryKey }) =>
      client.getQueryData(queryKey) ? camera.getPermission() : camera.requestPermission(),
    gcTime: 0,
  });
}
