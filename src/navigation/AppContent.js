import { useSelector } from 'react-redux';

import { selectIsLoaded } from '../redux/storageSlice';
import { LoadingScreen } from '../screens/LoadingScreen';
import { ErrorBoundary } from './ErrorBoundary';
import { Navigator } from './Navigator';

/** No screen opens before the stored matches have loaded, so none can mistake them for absent. */
export function AppContent() {
  const isLoaded = useSelector(selectIsLoaded);
  return (
    <ErrorBoundary>
      {(initialMatchId) =>
        isLoaded ? <Navigator initialMatchId={initialMatchId} /> : <LoadingScreen />
      }
    </ErrorBoundary>
  );
}
