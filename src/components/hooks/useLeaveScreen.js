import { useNavigation } from '@react-navigation/native';

// For going back after a wait: someone who has left meanwhile must not be sent back a second time.
const useLeaveScreen = () => {
  const navigation = useNavigation();

  return () => navigation.isFocused() && navigation.goBack();
};

export { useLeaveScreen };
