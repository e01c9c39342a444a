import { useServices } from '@/contexts/ServicesContext';

/** Returns a press handler that plays the tap haptic, if it is enabled, and calls `onPress`. */
export function useTapFeedback(onPress: () => void): () => void {
  const { haptics } = useServices();

  return () => {
    haptics.playEffect('tap');
    onPress();
  };
}
