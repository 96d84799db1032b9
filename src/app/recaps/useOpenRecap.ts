import { useNavigation } from '@react-navigation/native';

import { usePaidFeature } from '@/hooks/billing/usePaidFeature';

/** Returns a function that opens a full recap. A free user gets the Paywall first. */
export function useOpenRecap(): (recapId: string) => void {
  const navigation = useNavigation();
  const openPaidFeature = usePaidFeature();

  return (recapId) => openPaidFeature(() => navigation.navigate('Recap', { recapId }));
}
