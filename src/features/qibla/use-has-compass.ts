import { useEffect, useState } from 'react';

import { useServices } from '../../services';

/** Returns true until the check finds that a sensor is missing. */
export function useHasCompass(): boolean {
  const { motion } = useServices();
  const [hasCompass, setHasCompass] = useState(true);
  useEffect(() => {
    void motion.hasCompass().then(setHasCompass);
  }, [motion]);
  return hasCompass;
}
