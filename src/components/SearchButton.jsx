import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../design-system';
import { ROUTES } from '../navigation/routes';

export function SearchButton() {
  const navigation = useNavigation();

  return (
    <IconButton icon="magnify" label="Search" onPress={() => navigation.navigate(ROUTES.SEARCH)} />
  );
}
