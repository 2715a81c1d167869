import { FlashList, type FlashListRef } from '@shopify/flash-list';
import dayjs, { type Dayjs } from 'dayjs';
import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getDateKey } from '@/lib/dates';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { DayPickerButton } from './DayPickerButton';

const DAY_COUNT = 90;
const DAY_GAP = 6;

type DaySelectorProps = {
  /** Date keys, such as "2027-03-14". */
  today: string;
  value: string;
  onChange: (day: string) => void;
};

export function DaySelector({ today, value, onChange }: DaySelectorProps) {
  const listRef = useRef<FlashListRef<Dayjs>>(null);
  const days = useMemo(
    () => Array.from({ length: DAY_COUNT }, (_, offset) => dayjs(today).add(offset, 'day')),
    [today],
  );

  function jumpToDay(dateKey: string) {
    const index = days.findIndex((day) => getDateKey(day) === dateKey);
    if (index >= 0) {
      onChange(dateKey);
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
    }
  }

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
    <Row gap="sm">
      <DayPickerButton
        firstDay={today}
        lastDay={getDateKey(dayjs(today).add(DAY_COUNT - 1, 'day'))}
        value={value}
        onChange={jumpToDay}
      />
      <View role="radiogroup" accessibilityLabel="Day" style={styles.strip}>
        <FlashList
          ref={listRef}
          horizontal
          data={days}
          extraData={value}
          keyExtractor={(day) => getDateKey(day)}
          renderItem={({ item }) => renderDay(item)}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.content}
        />
      </View>
    </Row>
  );
}

const DAY_HEIGHT = 64;

const styles = StyleSheet.create({
  strip: { flex: 1, height: DAY_HEIGHT, marginRight: -sizes.screenMargin },
  content: { paddingRight: sizes.screenMargin },
  day: {
    minWidth: 54,
    paddingHorizontal: spacing.sm,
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
