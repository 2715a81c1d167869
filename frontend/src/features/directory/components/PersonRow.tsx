import type { ReactNode } from 'react';

import type { Profile } from '@/api/session';
import { Avatar } from '@/components/Avatar';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ListItem } from '@/components/ListItem';

import { describeProfile } from '../people';

type PersonRowProps = {
  profile: Profile;
  onPress: () => void;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  trailing?: ReactNode;
};

export function PersonRow({ profile, onPress, isChecked, trailing }: PersonRowProps) {
  const rowProps = {
    title: profile.name,
    subtitle: describeProfile(profile),
    leading: <Avatar name={profile.name} photoUrl={profile.photoUrl} />,
    onPress,
  };
  return isChecked === undefined ? (
    <ListItem {...rowProps} trailing={trailing} />
  ) : (
    <ChoiceRow {...rowProps} role="checkbox" isChecked={isChecked} />
  );
}
