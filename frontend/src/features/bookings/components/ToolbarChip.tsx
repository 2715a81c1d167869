import { StyleSheet, View } from 'react-native';

import { SelectChip, type SelectChipProps } from '@/components/SelectChip';

/** A SelectChip that leaves half of its row to the control beside it. */
export function ToolbarChip(props: SelectChipProps<string>) {
  return (
    <View style={styles.container}>
      <SelectChip {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { maxWidth: '48%' } });
