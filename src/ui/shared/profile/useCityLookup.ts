import { useState } from 'react';
import { useFindCityAtMutation, type City } from '../../../data/api/endpoints.generated';
import { useDeviceServices } from '../../../device/useDeviceServices';

type LookupStatus = 'idle' | 'pending' | 'denied' | 'failed';

/** Resolves the phone's coarse position to a city. */
export function useCityLookup(onFound: (city: City) => void): { status: LookupStatus; findCity: () => Promise<void> } {
  const { permissions, location } = useDeviceServices();
  const [findCityAt] = useFindCityAtMutation();
  const [status, setStatus] = useState<LookupStatus>('idle');

  async function findCity(): Promise<void> {
    setStatus('pending');
    try {
      if ((await permissions.request('location')) !== 'granted') {
        setStatus('denied');
        return;
      }
      onFound(await findCityAt({ body: await location.getCoarsePosition() }).unwrap());
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }
  return { status, findCity };
}
