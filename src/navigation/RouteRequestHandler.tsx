import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import { navigationHandled, navigationRequested } from '../store/app/slice';
import { parseDeepLink } from './parseDeepLink';

/** Opens the screens that links, notifications and thunks ask for. Mount it once the navigator is ready. */
export function RouteRequestHandler(): null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { systemLinks } = useServices();
  const pendingRoute = useAppSelector(state => state.app.pendingRoute);
  const isOnboarded = useAppSelector(state => state.app.onboardingCompletedAt !== null);

  useEffect(
    () =>
      systemLinks.subscribeToUrls(link => {
        const route = parseDeepLink(link);
        if (route) {
          dispatch(navigationRequested(route));
        }
      }),
    [dispatch, systemLinks],
  );

  useEffect(() => {
    if (!pendingRoute) {
      return;
    }
    dispatch(navigationHandled());
    if (isOnboarded) {
      navigation.dispatch(CommonActions.navigate(pendingRoute.name, pendingRoute.params, { pop: true }));
    }
  }, [dispatch, isOnboarded, navigation, pendingRoute]);

  return null;
}
