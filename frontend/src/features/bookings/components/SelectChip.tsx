import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import type { Option } from '@/components/option';
import { SelectSheet } from '@/components/SelectSheet';

type SelectChipProps = {
  title: string;
  icon: IconName;
  options: Option<string>[];
  value: string;
  onChange: (value: string) => void;
};

/** Shows the chosen option and opens the others in a sheet. */
export function SelectChip({ title, icon, ...selectProps }: SelectChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const label =
    selectProps.options.find(({ value }) => value === selectProps.value)?.label ?? title;
  return (
    <View style={styles.container}>
      <Chip
        icon={icon}
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        {...selectProps}
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { maxWidth: '48%' } });
