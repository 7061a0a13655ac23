import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootStackParamList } from '../../../navigation/routes';
import type { Enquiry } from '../queries';

/** Returns a function that replaces the form with the thread of the enquiry. */
export function useOpenThread(): (enquiry: Enquiry) => void {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  return ({ id }) => navigation.replace('Enquiry', { enquiryId: id });
}
