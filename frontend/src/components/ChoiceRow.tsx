import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme/tokens';

import { Icon } from './Icon';
import { ListItem, type ListItemProps } from './ListItem';

type ChoiceRowProps = Pick<ListItemProps, 'subtitle' | 'icon' | 'leading' | 'disabled'> & {
  role: 'checkbox' | 'radio';
  title: string;
  isChecked: boolean;
  onPress: () => void;
};

/** A checkbox or a radio button, as a row of a ListGroup. */
export function ChoiceRow({ role, isChecked, ...listItemProps }: ChoiceRowProps) {
  return (
    <ListItem
      {...listItemProps}
      role={role}
      aria-checked={isChecked}
      haptic="selection"
      titleLineCount={0}
      trailing={
        <View style={[styles.indicator, styles[role], isChecked && styles.checked]}>
          {isChecked && <Icon name="check" size="sm" tone="onPrimary" />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.onSurfaceMuted,
  },
  checkbox: { borderRadius: radii.tail },
  radio: { borderRadius: radii.pill },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
});
