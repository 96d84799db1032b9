import { useEffect, useState } from 'react';

import type { PlanId } from '@/api/generated';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { type Plan, removeTrial } from '@/lib/billing/plans';
import { selectEntitlement } from '@/store/billing/slice';
import { loadPlans, refreshEntitlement } from '@/store/billing/thunks';

type LoadStatus = 'loading' | 'failed' | 'loaded';

export type PlanSelection = {
  status: LoadStatus;
  plans: Plan[];
  /** Undefined while there is no plan to buy. */
  selectedPlan: Plan | undefined;
  selectPlan: (planId: PlanId) => void;
  reloadPlans: () => void;
};

export function usePlans(): PlanSelection {
  const dispatch = useAppDispatch();
  const isTrialAvailable = useAppSelector(selectEntitlement).is_trial_available;
  const [status, setStatus] = useState<LoadStatus>('loading');
  const [storePlans, setStorePlans] = useState<Plan[]>([]);
  const [selectedPlanId, selectPlan] = useState<PlanId>('annual');

  useEffect(() => {
    if (status === 'loading') {
      // Another device may have bought a plan or used the trial.
      void dispatch(refreshEntitlement());
      dispatch(loadPlans()).then(
        (loadedPlans) => {
          setStorePlans(loadedPlans);
          setStatus('loaded');
        },
        () => setStatus('failed'),
      );
    }
  }, [dispatch, status]);

  const plans = isTrialAvailable ? storePlans : storePlans.map(removeTrial);
  const selectedPlan = plans.find((plan) => plan.id === selectedPlanId) ?? plans[0];
  return { status, plans, selectedPlan, selectPlan, reloadPlans: () => setStatus('loading') };
}
