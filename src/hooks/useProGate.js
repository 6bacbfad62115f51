import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectIsSubscriber } from '../redux/sessionSlice';

/** `requirePro(action)` runs `action` for a subscriber, and opens the Paywall for anyone else. */
export function useProGate() {
  const navigation = useNavigation();
  const isLocked = !useSelector(selectIsSubscriber);
  const requirePro = (action) => (isLocked ? navigation.navigate('Paywall') : action());
  return { isLocked, requirePro };
}
