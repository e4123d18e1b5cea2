import { excludeFood, restorePlanSnapshot, type PlanSnapshot } from '@/actions/foodExclusion';
import { hideToast } from '@/components/ui/toast';

import { useActionMutation, type ActionMutation } from './database';

export function useExcludeFood(): ActionMutation<string, PlanSnapshot> {
  return useActionMutation(excludeFood, hideToast);
}

export function useRestorePlanSnapshot(): ActionMutation<PlanSnapshot> {
  return useActionMutation(restorePlanSnapshot);
}
