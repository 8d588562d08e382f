import { useNavigation } from '@react-navigation/native';
import { goBack } from './navigation';

/** Goes back from this screen once a request has ended. A slow reply does not close whatever is in front by then. */
export function useLeave(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) goBack();
  };
}
