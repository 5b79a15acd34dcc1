import { useEffect } from 'react';

import { useServices } from '../../services/services-context';

/** Hides the splash screen once the calling component has rendered. */
export function useHideSplashScreen(): void {
  const { device } = useServices();
  useEffect(() => device.hideSplashScreen(), [device]);
}
