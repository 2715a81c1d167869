import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

/** State that starts at the route parameter `name` if it is one of `values`, else at the first. */
export function useRouteChoice<const Value extends string>(
  name: string,
  values: readonly [Value, ...Value[]],
) {
  const parameter = useLocalSearchParams()[name];
  return useState(values.find((value) => value === parameter) ?? values[0]);
}
