import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { BackHeader, Screen, SearchField } from '../../../design-system';
import { SearchResults } from '../components/SearchResults';
import { useContactSearch } from '../hooks';
import { MAX_SEARCH_LENGTH } from '../searchText';

export function SearchScreen({ navigation }) {
  const [typedText, setTypedText] = useState('');
  const search = useContactSearch(typedText);

  return (
    <Screen hasBottomInset={false}>
      <BackHeader onBack={navigation.goBack}>
        <SearchField
          label="Search contacts"
          placeholder="Handle, name or email"
          value={typedText}
          onChangeText={setTypedText}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus
        />
      </BackHeader>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.body}>
        <SearchResults search={search} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
