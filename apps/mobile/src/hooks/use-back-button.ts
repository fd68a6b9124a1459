import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes over Android's back button for as long as the component is mounted. */
export function useBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
