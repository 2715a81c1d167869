import { StyleSheet } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';

import { sizes } from '@/theme/tokens';

export function Divider({ isInset = false }: { isInset?: boolean }) {
  return <PaperDivider bold style={isInset && styles.inset} />;
}

const styles = StyleSheet.create({ inset: { marginHorizontal: sizes.cardPadding } });
