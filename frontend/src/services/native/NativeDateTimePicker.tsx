import RNDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { colors } from '@/theme/tokens';

import type { DateTimePickerProps } from '../types';

function getPickerOptions({
  minimumDate,
  maximumDate,
  minuteInterval,
  timeZone,
}: DateTimePickerProps) {
  return { minimumDate, maximumDate, minuteInterval, timeZoneName: timeZone };
}

/** Android has no combined picker, so `datetime` opens the date dialog and then the time dialog. */
function openAndroidDialog(props: DateTimePickerProps, step: 'date' | 'time', value: Date): void {
  DateTimePickerAndroid.open({
    ...getPickerOptions(props),
    mode: step,
    value,
    onDismiss: props.onClose,
    onValueChange: (_event, selectedValue) => {
      if (props.mode === 'datetime' && step === 'date') {
        openAndroidDialog(props, 'time', selectedValue);
      } else {
        props.onChange(selectedValue);
        props.onClose();
      }
    },
  });
}

function AndroidPicker(props: DateTimePickerProps) {
  const openFirstDialog = useEffectEvent(() =>
    openAndroidDialog(props, props.mode === 'time' ? 'time' : 'date', props.value),
  );
  useEffect(() => openFirstDialog(), []);
  return null;
}

function IosPicker(props: DateTimePickerProps) {
  return (
    <RNDateTimePicker
      {...getPickerOptions(props)}
      accessibilityLabel={props.label}
      mode={props.mode}
      value={props.value}
      display="spinner"
      themeVariant="dark"
      textColor={colors.onSurface}
      onValueChange={(_event, selectedValue) => props.onChange(selectedValue)}
    />
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
