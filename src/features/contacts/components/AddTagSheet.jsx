import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../api/connectivity';
import { useServices } from '../../../app/services';
import { FormSheet } from '../../../components/FormSheet';
import { Button, Chip, ChipWrap, FormTextField, Text } from '../../../design-system';
import { truncateText } from '../../../utils/text';
import { useTagNames } from '../../leads/hooks';
import { MAX_TAG_LENGTH, normalizeTag, tagSchema } from '../schemas';
import { getTagErrorMessage, useAddTag } from '../tagHooks';

const MAX_SUGGESTION_COUNT = 6;

function TagSuggestions({ control, currentTags, isDisabled, onSelect }) {
  const searchText = normalizeTag(useWatch({ control, name: 'name' }));
  const { data: tagNames = [] } = useTagNames(truncateText(searchText, MAX_TAG_LENGTH));
  const suggestions = tagNames
    .filter((name) => name.includes(searchText) && !currentTags.includes(name))
    .slice(0, MAX_SUGGESTION_COUNT);

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <View>
      <Text variant="label" color="textSecondary">
        {searchText ? 'Matching tags' : 'Your most used'}
      </Text>
      <ChipWrap style={styles.suggestions}>
        {suggestions.map((name) => (
          <Chip
            key={name}
            icon="plus"
            label={name}
            disabled={isDisabled}
            onPress={() => onSelect(name)}
          />
        ))}
      </ChipWrap>
    </View>
  );
}

export function AddTagSheet({ contact, onClose }) {
  const isOnline = useIsOnline();
  const { haptics } = useServices();
  const { mutate, isPending } = useAddTag(contact);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: yupResolver(tagSchema),
    context: { tags: contact.tags },
    defaultValues: { name: '' },
  });

  function addTag(name) {
    haptics.playSelection();
    mutate(name, {
      onSuccess: onClose,
      onError: (error) => setError('name', { message: getTagErrorMessage(error) }),
    });
  }

  const submitForm = handleSubmit(({ name }) => addTag(name));

  return (
    <FormSheet title="Add tag" isDirty={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Tag"
        isLabelHidden
        icon="tag-outline"
        placeholder="Find or create a tag"
        characterLimit={MAX_TAG_LENGTH}
        autoFocus
        autoCapitalize="none"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <TagSuggestions
        control={control}
        currentTags={contact.tags}
        isDisabled={isPending || !isOnline}
        onSelect={addTag}
      />
      <Button label="Add" isLoading={isPending} disabled={!isOnline} onPress={submitForm} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginTop: 2 },
});
