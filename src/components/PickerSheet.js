import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { matchesSearch } from '../utils/text';
import { Avatar } from './Avatar';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

/**
 * @typedef {object} PickerOption
 * @property {*} value
 * @property {string} label
 * @property {string} [description]
 * @property {object} [avatar] Avatar props.
 */

/** Converts `{ id, name, description? }` records to options. `noneLabel` adds a first option of `null`. */
export function buildPersonOptions(people, noneLabel) {
  const options = people.map(({ id, name, description }) => ({
    value: id,
    label: name,
    description,
    avatar: { name },
  }));
  const noneOption = { value: null, label: noneLabel, avatar: { icon: 'account-outline', tone: 'neutral' } };
  return noneLabel ? [noneOption, ...options] : options;
}

function OptionList({ options, value, onSelect, emptyMessage }) {
  const [searchText, setSearchText] = useState('');
  const matchingOptions = options.filter(({ label, description }) =>
    matchesSearch(`${label} ${description ?? ''}`, searchText),
  );

  function renderOption({ item: option }) {
    const isSelected = option.value === value;
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.description}
        leading={option.avatar && <Avatar {...option.avatar} />}
        trailing={isSelected ? <Icon name="check" size={24} tone="primary" /> : null}
        onPress={() => onSelect(option.value)}
        style={styles.option}
      />
    );
  }

  return (
    <>
      <SearchField label="Search" value={searchText} onChangeText={setSearchText} style={styles.search} />
      <FlashList
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderOption}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState compact icon="magnify" title={options.length === 0 ? emptyMessage : 'No matches'} />
        }
      />
    </>
  );
}

/**
 * A searchable list in a Sheet. Choosing an option calls `onSelect`, then `onDismiss`.
 *
 * @param {object} props
 * @param {boolean} props.visible
 * @param {() => void} props.onDismiss
 * @param {string} props.title
 * @param {PickerOption[]} props.options
 * @param {*} props.value
 * @param {(value: *) => void} props.onSelect
 * @param {string} [props.emptyMessage] Shown when there are no options.
 */
export function PickerSheet({
  options,
  value,
  onSelect,
  emptyMessage = 'Nothing to choose yet',
  ...sheetProps
}) {
  function handleSelect(selectedValue) {
    onSelect(selectedValue);
    sheetProps.onDismiss();
  }

  return (
    <Sheet scrollable={false} {...sheetProps}>
      <OptionList options={options} value={value} onSelect={handleSelect} emptyMessage={emptyMessage} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  option: { paddingVertical: SPACING.sm },
});
