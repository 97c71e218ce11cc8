import { useEffect, useState } from 'react';
import { useDevice } from '../../state';

export function useBiometricsAvailable(): boolean {
  const { biometrics } = useDevice();
  const [available, setAvailable] = useState(false);
  useEffect(() => void biometrics.available().then(setAvailable), [biometrics]);
  return available;
}
