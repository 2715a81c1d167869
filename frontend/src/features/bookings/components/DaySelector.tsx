import { FlashList } from '@shopify/flash-list';
import dayjs, { type Dayjs } from 'dayjs';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getDateKey } from '@/lib/dates';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

const DAY_COUNT = 90;
const DAY_GAP = 6;

type DaySelectorProps = {
  /** Date keys, such as "2027-03-14". */
  today: string;
  value: string;
  onChange: (day: string) => void;
};

export function DaySelector({ today, value, onChange }: DaySelectorProps) {
  const days = useMemo(
    () => Array.from({ length: DAY_COUNT }, (_, offset) => dayjs(today).add(offset, 'day')),
    [today],
  );

  function renderDay(day: Dayjs) {
    const dateKey = getDateKey(day);
    const isSelected = dateKey === value;
    const caption = day.format(day.date() === 1 ? 'MMM' : 'ddd');
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={day.format('dddd, MMMM D')}
        haptic="selection"
        onPress={() => onChange(dateKey)}
        style={[styles.day, isSelected && styles.selectedDay]}
      >
        <Text
          variant="caption"
          tone={isSelected ? 'onPrimary' : 'muted'}
          maxFontSizeMultiplier={1.3}
        >
          {dateKey === today ? 'Today' : caption}
        </Text>
        <Text
          variant="heading"
          tone={isSelected ? 'onPrimary' : 'default'}
          maxFontSizeMultiplier={1.3}
          isTabular
        >
          {day.date()}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" accessibilityLabel="Day" style={styles.strip}>
      <FlashList
        horizontal
        data={days}
        extraData={value}
        keyExtractor={(day) => getDateKey(day)}
        renderItem={({ item }) => renderDay(item)}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const DAY_HEIGHT = 64;

const styles = StyleSheet.create({
  strip: { height: DAY_HEIGHT, marginHorizontal: -sizes.screenMargin },
  content: { paddingHorizontal: sizes.screenMargin },
  day: {
    width: 54,
    height: DAY_HEIGHT,
    marginRight: DAY_GAP,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.md,
    borderWidth: sizes.border,
    borderColor: colors.outline,
  },
  selectedDay: { backgroundColor: colors.primary, borderColor: colors.primary },
});
