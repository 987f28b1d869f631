import {useNavigation} from '@react-navigation/native';
import type {FallbackProps} from 'react-error-boundary';
import {ErrorFallback} from '../../components/ErrorFallback';
import {useIsFirstScreen} from './BackButton';

export function ScreenErrorFallback({resetErrorBoundary}: FallbackProps) {
  const navigation = useNavigation();
  const action = useIsFirstScreen()
    ? {label: 'Retry', onPress: () => resetErrorBoundary()}
    : {label: 'Go back', onPress: () => navigation.goBack()};
  return <ErrorFallback action={action} />;
}
