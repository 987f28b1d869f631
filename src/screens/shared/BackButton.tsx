import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import {IconButton} from '../../components/IconButton';
import {AltArrowLeftIcon} from '../../components/icons';

export function useIsFirstScreen(): boolean {
  const {key} = useRoute();
  return useNavigationState(state => state.routes[0]?.key === key);
}

export function BackButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      label="Back"
      icon={AltArrowLeftIcon}
      onPress={() => navigation.goBack()}
    />
  );
}
